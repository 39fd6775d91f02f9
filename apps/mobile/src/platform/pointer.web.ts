export const IS_TOUCH_DEVICE = matchMedia('(pointer: coarse)').matches;
