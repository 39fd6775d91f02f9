export { WorldEditorSheet } from './editor/WorldEditorSheet.tsx';
export { DeleteListDialog, RenameListSheet } from './lists/ListSheets.tsx';
export { WorldGate } from './WorldGate.tsx';
export { WorldListsPane } from './WorldListsPane.tsx';
