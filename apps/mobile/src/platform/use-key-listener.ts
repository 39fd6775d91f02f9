import type { KeyListener } from './key-press.ts';

/** React Native reports no hardware key events outside text inputs. */
export const useKeyListener: (listener: KeyListener) => void = () => undefined;
