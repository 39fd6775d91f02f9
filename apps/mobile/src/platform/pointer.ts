export const IS_TOUCH_DEVICE: boolean = true;
