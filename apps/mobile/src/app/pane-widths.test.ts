import { expect, test } from 'vitest';
import { getPaneWidths } from './pane-widths.ts';

test.each([
  [390, 1, 'ListDetail', []],
  [1024, 1, 'ListDetail', []],
  [1280, 1, 'ListDetail', ['listsWidth']],
  [1440, 1, 'ListDetail', ['listsWidth', 'groupWidth']],
  [1440, 1.5, 'ListDetail', []],
  [1024, 1, 'WorldHome', ['groupWidth']],
  [1440, 1, undefined, []],
])(
  'at %i points and font scale %d, %s has the panes %j',
  (width, fontScale, routeName, expected) => {
    const widths = getPaneWidths({ width, fontScale }, routeName);

    expect(Object.keys(widths).filter((key) => widths[key] > 0)).toEqual(expected);
  },
);
