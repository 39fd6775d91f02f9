// WatermelonDB ships its query encoder without types. Its version is pinned for that reason.

declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery/index.js' {
  import type { SerializedQuery } from '@nozbe/watermelondb/Query';

  type EncodeQuery = (
    query: SerializedQuery,
    countMode?: boolean,
  ) => [sql: string, parameters: (string | number | boolean | null)[]];
  /** Node gives a CommonJS module's whole `exports` as the default; bundlers give `exports.default`. */
  const encodeQueryExport: EncodeQuery | { default: EncodeQuery };
  export default encodeQueryExport;
}
