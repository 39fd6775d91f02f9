import { loadItemCatalog } from '@village-planner/catalog/items-node';
import { describe, expect, it } from 'vitest';
import {
  changeTheme,
  createDraft,
  getChangedSettings,
  getWorldIconItemId,
  togglePack,
  WORLD_ICONS,
} from './world-draft.ts';

describe('togglePack', () => {
  it.each([
    [[], '26.4.1'],
    [['mekanism'], '26.4'],
    [['primalmagick'], '26.1.2'],
    [['mekanism', 'primalmagick'], '1.21.1'],
    [['create'], '1.21.1'],
    [['create', 'botania'], '1.20.1'],
    [['create', 'botania', 'botania'], '1.21.1'],
  ])('after toggling %j selects %s', (packIds, expected) => {
    expect(packIds.reduce(togglePack, createDraft()).gameVersion).toBe(expected);
  });

  it('keeps the version of an existing world when it has the pack', () => {
    const draft = createDraft({ ...createDraft(), gameVersion: '1.20.1' });
    expect(togglePack(draft, 'create').gameVersion).toBe('1.20.1');
  });

  it('never disables the base game', () => {
    expect(togglePack(createDraft(), 'minecraft').enabledPacks).toEqual(['minecraft']);
  });

  it('keeps a pack that this app version does not know', () => {
    const draft = createDraft({ ...createDraft(), enabledPacks: ['minecraft', 'future'] });
    expect(togglePack(draft, 'create').enabledPacks).toContain('future');
  });
});

describe('changeTheme', () => {
  it('changes a default icon with the theme', () => {
    expect(changeTheme(createDraft(), 'nether').icon).toBe('minecraft:netherrack');
  });

  it('keeps an icon that the player picked', () => {
    const draft = { ...createDraft(), icon: 'minecraft:bell' };
    expect(changeTheme(draft, 'nether').icon).toBe('minecraft:bell');
  });
});

describe('getChangedSettings', () => {
  it('returns only the fields that differ', () => {
    const initial = createDraft();
    expect(getChangedSettings(initial, { ...initial, theme: 'end' })).toEqual({ theme: 'end' });
  });

  it('ignores the order of packs', () => {
    const initial = ['create', 'ae2'].reduce(togglePack, createDraft());
    expect(getChangedSettings(initial, ['create', 'create'].reduce(togglePack, initial))).toEqual(
      {},
    );
  });
});

it('offers only icons that are catalog items', () => {
  const { findItem } = loadItemCatalog();
  expect(WORLD_ICONS.filter((icon) => !findItem(getWorldIconItemId(icon)))).toEqual([]);
});
