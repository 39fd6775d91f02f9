// One module, so that the web build loads the frame as one chunk.
export { GroupPane } from '../features/world-frame/GroupPane.tsx';
export { ListsPane } from '../features/world-frame/ListsPane.tsx';
export { WorldKeys } from '../features/world-frame/WorldKeys.tsx';
