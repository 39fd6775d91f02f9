export { ItemWorldTotals } from './ItemWorldTotals.tsx';
