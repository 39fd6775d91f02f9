export { ItemGuideLinks } from './ItemGuideLinks.tsx';
