import { render, screen } from '@testing-library/react-native';
import { getAtlasSize, getIconLocation, NATIVE_ATLAS_LAYOUT } from '@village-planner/catalog/icons';
import { ItemIcon } from './ItemIcon.tsx';

describe('ItemIcon', () => {
  it('is hidden from screen readers', async () => {
    await render(<ItemIcon itemId="minecraft:stone" size={32} />);
    expect(screen.root).toHaveProp('aria-hidden', true);
  });

  it("scales the atlas and moves the item's cell into the viewport", async () => {
    const { x, y } = getIconLocation(NATIVE_ATLAS_LAYOUT, 'create:cogwheel');
    await render(<ItemIcon itemId="create:cogwheel" size={64} />);
    expect(screen.root.children[0]).toHaveStyle({
      left: -2 * x,
      top: -2 * y,
      width: 2 * getAtlasSize(NATIVE_ATLAS_LAYOUT),
    });
  });
});
