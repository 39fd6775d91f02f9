import { IS_TOUCH_DEVICE } from '../../platform/pointer';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  /** The minimum side of a control in a table row. A mouse needs less than a finger. */
  tableControl: IS_TOUCH_DEVICE ? 44 : 28,
  tableRow: IS_TOUCH_DEVICE ? 49 : 33,
  /** Window width, in text-scaled points, from which rows of items are tables. */
  tableBreakpoint: 760,
  /** Window width from which the tab bar is a side rail. */
  wideBreakpoint: 900,
  railWidth: 77,
  contentMaxWidth: 840,
  sheetMaxWidth: 560,
} as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.6 },
  banner: { fontSize: 23, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 19, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  number: { fontSize: 18, lineHeight: 24, fontWeight: '700', fontVariant: ['tabular-nums'] },
  headline: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  cell: { fontSize: 14, lineHeight: 19, fontWeight: '400', fontVariant: ['tabular-nums'] },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const;
