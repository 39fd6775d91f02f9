import { renderHook } from '@testing-library/react-native';
import { usePageKey } from './use-page-key.ts';

async function getKeysAroundChange(firstItemId, secondItemId) {
  const { result, rerender } = await renderHook(({ itemId }) => usePageKey(itemId), {
    initialProps: { itemId: firstItemId },
  });
  const firstKey = result.current;
  await rerender({ itemId: secondItemId });
  return [firstKey, result.current];
}

describe('usePageKey', () => {
  it('keeps the key when a preloaded page is shown', async () => {
    const [firstKey, secondKey] = await getKeysAroundChange(undefined, 'minecraft:piston');
    expect(secondKey).toBe(firstKey);
  });

  it('changes the key when a shown page gets another item', async () => {
    const [firstKey, secondKey] = await getKeysAroundChange('minecraft:piston', 'minecraft:hopper');
    expect(secondKey).not.toBe(firstKey);
  });

  it('changes the key when a shown page is preloaded again', async () => {
    const [firstKey, secondKey] = await getKeysAroundChange('minecraft:piston', undefined);
    expect(secondKey).not.toBe(firstKey);
  });
});
