export type { Archive } from './archive.ts';
export { readSources } from './read-sources.ts';
export type { CatalogSources, PackArchive } from './read-sources.ts';
