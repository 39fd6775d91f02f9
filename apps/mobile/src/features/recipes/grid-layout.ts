import type { RecipeGrid } from '@village-planner/catalog/recipes';

const TABLE_SIZE = 3;

/** Rows of cells. A pattern smaller than a crafting table is centered on one, as in the game. */
export function layOutGrid({ width, cells }: RecipeGrid): (number | null)[][] {
  const height = cells.length / width;
  const rowCount = Math.max(height, TABLE_SIZE);
  const columnCount = Math.max(width, TABLE_SIZE);
  const rowOffset = Math.floor((rowCount - height) / 2);
  const columnOffset = Math.floor((columnCount - width) / 2);

  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, columnIndex) => {
      const row = rowIndex - rowOffset;
      const column = columnIndex - columnOffset;
      return column >= 0 && column < width ? (cells[row * width + column] ?? null) : null;
    }),
  );
}
