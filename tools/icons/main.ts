import path from 'node:path';
import { loadBaseGameIcons } from './base-game-icons.ts';
import { writeAtlases } from './write-atlases.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../packages/catalog/generated/icons');

await writeAtlases(await loadBaseGameIcons(), OUTPUT_DIRECTORY);
