export interface KeyPress {
  /** `KeyboardEvent.key`, with letters in lower case. Control and Command add "Ctrl+". */
  key: string;
  /** The kind of element that has the focus. */
  target: 'search' | 'input' | 'control' | 'none';
  isRepeat: boolean;
  blurTarget: () => void;
}

/** Returns true if it handled the key, which cancels the key's default action. */
export type KeyListener = (press: KeyPress) => boolean;
