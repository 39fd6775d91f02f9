export { describeItemSource } from './describe-item-source.ts';
export { FavoriteButton } from './FavoriteButton.tsx';
export { ItemList } from './ItemList.tsx';
