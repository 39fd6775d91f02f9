/** Writes the index from which item pages link to guides. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { GUIDES } from '@village-planner/catalog/guides';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../packages/catalog/data/guides');

const rows = GUIDES.map(({ id, title, itemIds }) => JSON.stringify({ id, title, itemIds }));
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, 'links.json'), `[\n${rows.join(',\n')}\n]\n`);
