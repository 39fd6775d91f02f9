import { expect, test } from 'vitest';
import { loadRecipeBook } from '../recipes/index.ts';
import { listOtherRecipePacks } from './index.ts';

test('names a mod that makes the item in another version', async () => {
  const book = await loadRecipeBook({ gameVersion: '26.2' });
  expect(listOtherRecipePacks(book, 'minecraft:gravel')).toContainEqual({
    packId: 'create',
    gameVersion: '1.21.1',
  });
});

test('names the base game where only later versions have a recipe', async () => {
  const book = await loadRecipeBook({ gameVersion: '1.20.4' });
  expect(listOtherRecipePacks(book, 'minecraft:saddle')[0]).toEqual({
    packId: 'minecraft',
    gameVersion: '26.4',
  });
});

test('leaves out a pack that makes the item in this book', async () => {
  const book = await loadRecipeBook({ gameVersion: '1.20.1', enabledPacks: ['create'] });
  expect(listOtherRecipePacks(book, 'minecraft:gravel').map(({ packId }) => packId)).not.toContain(
    'create',
  );
});
