import type { PickedFile } from './file-types.ts';

/** Returns whether a file is being dragged over the window, which never happens on a phone. */
export const useFileDrop: (onDrop: (file: PickedFile) => void) => boolean = () => false;
