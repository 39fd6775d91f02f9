export { ActivityLink } from './ActivityLink.tsx';
