import path from 'node:path';
import { PACKS } from '@village-planner/catalog/items';
import { loadPackIcons } from './pack-icons.ts';
import { writeAtlases } from './write-atlases.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../packages/catalog/generated/icons');

const packIcons = await Promise.all(PACKS.map((pack) => loadPackIcons(pack.id)));
await writeAtlases(packIcons.flat(), OUTPUT_DIRECTORY);
