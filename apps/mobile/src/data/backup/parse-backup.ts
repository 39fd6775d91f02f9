import {
  createSnapshotTableSchemas,
  itemIdSchema,
  timestampSchema,
  uuidSchema,
} from '@village-planner/domain/validation';
import { type } from 'arktype';
import type { PickedFile } from '../../platform/file-types.ts';
import {
  BackupRefusedError,
  FOOTER,
  FORMAT_NAME,
  FORMAT_VERSION,
  HEADER_END,
  MAX_UNSTREAMED_MEGABYTES,
  parseJson,
  type JsonReviver,
} from './backup-format.ts';
import { createBlockReader, createLineReader } from './text-readers.ts';
import { extractVersion1Events, VERSION_1_PREFIX } from './version-1-events.ts';
import { convertVersion1Worlds } from './version-1.ts';

/** Above the longest chunk that the app can write. */
const MAX_LINE_LENGTH = 16 * 1024 * 1024;

const envelopeSchema = type({
  format: type.unit(FORMAT_NAME),
  version: 'number.integer >= 1',
  'worlds?': 'unknown',
  'chunks?': 'unknown',
});

const headerSchema = type({
  createdAt: timestampSchema,
  favorites: type({ itemId: itemIdSchema, addedAt: timestampSchema }).array(),
});

/** The chunk that holds a world starts it, and names the member whose entries were the device's own. */
const chunkSchema = type(createSnapshotTableSchemas(Number.MAX_SAFE_INTEGER))
  .merge({ selfMemberId: uuidSchema.or('"local"') })
  .partial()
  .onUndeclaredKey('reject');
export type BackupChunk = typeof chunkSchema.infer;

type ChunkVisitor = (chunk: BackupChunk) => void | Promise<void>;

export type BackupContent = typeof headerSchema.infer & {
  /** Reads the chunks from the start. Throws `BackupRefusedError`. */
  visitChunks: (visitChunk: ChunkVisitor) => Promise<void>;
};

function parseEnvelope(text: string, reviveValue?: JsonReviver) {
  const content = parseJson(
    text,
    text.includes(FORMAT_NAME) ? 'damaged' : 'notBackup',
    reviveValue,
  );
  if (!envelopeSchema.allows(content)) throw new BackupRefusedError('notBackup');
  if (content.version > FORMAT_VERSION) throw new BackupRefusedError('newerVersion');
  if (!headerSchema.allows(content)) throw new BackupRefusedError('damaged');
  return content;
}

function requireChunk(chunk: unknown): BackupChunk {
  if (!chunkSchema.allows(chunk)) throw new BackupRefusedError('damaged');
  return chunk;
}

async function visitChunkLines(file: PickedFile, visitChunk: ChunkVisitor): Promise<void> {
  const readLine = createLineReader(file, MAX_LINE_LENGTH);
  await readLine();
  for (let line = await readLine(); line !== FOOTER; line = await readLine()) {
    if (line === null) throw new BackupRefusedError('damaged');
    await visitChunk(requireChunk(parseJson(line.replace(/^,/, ''), 'damaged')));
  }
}

function createContent(envelope: ReturnType<typeof parseEnvelope>): BackupContent {
  const { version, createdAt, favorites, worlds, chunks } = envelope;

  function listChunks(): Iterable<unknown> {
    if (version === 1) return convertVersion1Worlds(worlds);
    if (!Array.isArray(chunks)) throw new BackupRefusedError('damaged');
    return chunks as unknown[];
  }
  async function visitChunks(visitChunk: ChunkVisitor): Promise<void> {
    for (const chunk of listChunks()) await visitChunk(requireChunk(chunk));
  }
  return { createdAt, favorites, visitChunks };
}

async function parseVersion1File(file: PickedFile): Promise<BackupContent> {
  const { stateText, eventLists } = await extractVersion1Events(file);
  const insertEvents: JsonReviver = (key, value) =>
    key === 'activityEvents' && typeof value === 'number' ? eventLists[value] : value;
  return createContent(parseEnvelope(stateText, insertEvents));
}

async function parseWholeFile(file: PickedFile): Promise<BackupContent> {
  if (file.size > MAX_UNSTREAMED_MEGABYTES * 1024 * 1024) throw new BackupRefusedError('tooLarge');
  return createContent(parseEnvelope(await file.text()));
}

/** Checks the shape of a backup of any version. Throws `BackupRefusedError`. */
export async function parseBackup(file: PickedFile): Promise<BackupContent> {
  const firstBlock = await createBlockReader(file)();
  if (firstBlock?.startsWith(VERSION_1_PREFIX)) return parseVersion1File(file);
  const firstLine = await createLineReader(file, MAX_LINE_LENGTH)();
  if (!firstLine?.endsWith(HEADER_END)) return parseWholeFile(file);
  const { createdAt, favorites } = parseEnvelope(firstLine + FOOTER);
  return { createdAt, favorites, visitChunks: (visitChunk) => visitChunkLines(file, visitChunk) };
}
