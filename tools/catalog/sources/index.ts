export type { Archive } from './archive.ts';
export { PACK_DEFINITIONS } from './pack-definitions.ts';
export { readSources } from './read-sources.ts';
export type { CatalogSources, PackArchive } from './read-sources.ts';
