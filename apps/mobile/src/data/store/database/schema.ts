import { appSchema, tableSchema, type ColumnSchema } from '@nozbe/watermelondb';
import type { ColumnType, TableLayout } from './columns.ts';
import { HISTORY_LAYOUTS } from './history-layouts.ts';
import { MODEL_CLASSES } from './models.ts';

const COLUMN_SCHEMAS: Record<ColumnType, Omit<ColumnSchema, 'name'>> = {
  string: { type: 'string' },
  'string?': { type: 'string', isOptional: true },
  number: { type: 'number' },
  'number?': { type: 'number', isOptional: true },
  boolean: { type: 'boolean' },
  json: { type: 'string' },
};

function createTableSchema({ table, columns }: TableLayout) {
  return tableSchema({
    name: table,
    columns: Object.entries(columns).map(([name, type]) => ({ name, ...COLUMN_SCHEMAS[type] })),
  });
}

export const schema = appSchema({
  version: 2,
  tables: Object.values(MODEL_CLASSES).map(createTableSchema),
});

function encodeTable({ table, columns, indexes }: TableLayout, extraColumns: string[]): string[] {
  const names = [...extraColumns, ...Object.keys(columns)].map((name) => `"${name}"`);
  return [
    `create table "${table}" (id primary key, ${names.join()})`,
    ...indexes.map(
      (index, number) => `create index "${table}_index_${number}" on "${table}" ${index}`,
    ),
  ];
}

/** The script that creates every table. WatermelonDB's own has no compound indexes. */
export function encodeSchemaScript(): string {
  return [
    ...Object.values(MODEL_CLASSES).flatMap((model) => encodeTable(model, ['_changed', '_status'])),
    ...Object.values(HISTORY_LAYOUTS).flatMap((layout) => encodeTable(layout, [])),
    `pragma user_version = ${schema.version}`,
  ].join(';');
}
