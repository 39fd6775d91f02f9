import { describe, expect, test } from 'vitest';
import { loadRecipeBook } from '../recipes/index.ts';
import { createSourceChoice } from './index.ts';
import { planAmounts } from './test-support/plans.ts';
import { createTestList } from './test-support/test-list.ts';

const book = await loadRecipeBook({ gameVersion: '1.21.1', enabledPacks: ['minecraft'] });

describe('the stock of an item that is both a tool and crafted', () => {
  const goals = { cake: 10, water_bucket: 2 };

  test('covers the tools first', () => {
    const { tools, runCounts } = planAmounts(book, goals, { stock: { bucket: 3 } });
    expect(tools).toEqual({});
    expect(runCounts.bucket).toBe(2);
  });

  test('replaces runs with what exceeds the tools', () => {
    expect(planAmounts(book, goals, { stock: { bucket: 4 } }).runCounts.bucket).toBe(1);
  });

  test('keeps the tools when a goal is logged', async () => {
    const list = await createTestList(book, goals, { bucket: 3, iron_ingot: 6 });
    await list.logGoal('water_bucket', 2);
    expect(list.getStock()).toEqual({ bucket: 3 });
  });
});

describe('the stock of a smithing template that is copied', () => {
  const templateId = 'minecraft:netherite_upgrade_smithing_template';
  const choices = [createSourceChoice(templateId, templateId)];
  const goals = { [templateId]: 3 };

  test('covers the original', () => {
    const { tools, gather } = planAmounts(book, goals, { choices, stock: { [templateId]: 1 } });
    expect({ tools, gather }).toEqual({ tools: {}, gather: { diamond: 21, netherrack: 3 } });
  });

  test('needs no original when it covers the whole goal', () => {
    const { plan } = planAmounts(book, goals, { choices, stock: { [templateId]: 3 } });
    expect(plan).toMatchObject({ steps: [], tools: [] });
  });
});
