import { describe, expect, it } from 'vitest';
import { readItemModel } from './item-model.ts';

/** Resolves `example:item/widget` in an archive that contains `modelsByPath`. */
function readWidgetModel(modelsByPath, definition) {
  const files = new Map(
    Object.entries(modelsByPath).map(([path, model]) => [
      `assets/example/models/${path}.json`,
      model,
    ]),
  );
  if (definition) files.set('assets/example/items/widget.json', definition);
  const archive = {
    label: 'example.zip',
    hasFile: (path) => files.has(path),
    readJson: (path) => files.get(path),
  };
  return readItemModel([archive], 'example:widget').model;
}

describe('readItemModel', () => {
  it('follows parents to the base-game template', () => {
    const model = readWidgetModel({
      'item/widget': { parent: 'example:block/widget' },
      'block/widget': { parent: 'minecraft:block/stairs' },
    });
    expect(model.template).toBe('block/stairs');
  });

  it("applies a child's textures to its parent's faces", () => {
    const faces = { up: { texture: '#lid', uv: [0, 0, 4, 8] } };
    const model = readWidgetModel({
      'item/widget': { parent: 'example:block/base', textures: { lid: 'example:block/brass' } },
      'block/base': { elements: [{ from: [0, 0, 0], to: [4, 2, 8], faces }] },
    });
    expect(model.surfaces).toEqual([
      { textureId: 'example:block/brass', region: [0, 0, 4, 8], area: 32 },
    ]);
  });

  it('follows an item definition to its model', () => {
    const model = readWidgetModel(
      { 'block/widget': { parent: 'minecraft:block/stairs' } },
      { model: { type: 'minecraft:model', model: 'example:block/widget' } },
    );
    expect(model.template).toBe('block/stairs');
  });

  it('leaves a circular texture variable unresolved', () => {
    const model = readWidgetModel({ 'item/widget': { textures: { all: '#all' } } });
    expect(model.surfaces[0].textureId).toBe('#all');
  });

  it('names the item of an invalid model', () => {
    expect(() => readWidgetModel({ 'item/widget': { parent: 1 } })).toThrow(
      'example:widget in example.zip',
    );
  });
});
