import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

// The tables of a world have no foreign keys: every write holds the world's lock and comes from
// the reducer, which checks references, and a second check per row would slow each commit.
//
// `version > 0` is always true. As an index predicate it keeps the planner from choosing that index
// for a look-up by id, which it does while its statistics say that every world is tiny.
const WORLD_TABLES = `
  create table "worldHeads" (
    "worldId" uuid primary key,
    seq bigint not null,
    clock bigint not null,
    version bigint not null,
    token text not null,
    "uploadId" uuid not null
  );

  create table commits (
    "worldId" uuid not null,
    version bigint not null,
    token text not null,
    primary key ("worldId", version)
  );

  create table ops (
    "worldId" uuid not null,
    "opId" uuid not null,
    "actorId" uuid not null,
    seq bigint not null,
    at bigint not null,
    outcome jsonb not null,
    primary key ("worldId", "opId")
  );

  create table worlds (
    id uuid primary key,
    version bigint not null,
    name text not null,
    icon text not null,
    theme text not null,
    "enabledPacks" text[] not null,
    "gameVersion" text not null,
    "preferStonecutter" boolean not null,
    "ownerId" uuid,
    shared boolean not null,
    "listCount" integer not null,
    "nextOrder" integer not null,
    "createdAt" bigint not null,
    "updatedAt" bigint not null,
    deleted boolean not null,
    "fieldTimes" jsonb not null
  );
  create index on worlds (deleted) where deleted;

  create table members (
    "worldId" uuid not null,
    id uuid not null,
    version bigint not null,
    "userId" uuid not null,
    "displayName" text not null,
    role text not null,
    "joinedAt" bigint not null,
    "leftAt" bigint,
    primary key ("worldId", id)
  );
  create index on members ("worldId", version) where version > 0;
  create index on members ("userId");

  create table lists (
    "worldId" uuid not null,
    id uuid not null,
    version bigint not null,
    kind text not null,
    name text not null,
    "order" integer not null,
    "lineCount" integer not null,
    "nextOrder" integer not null,
    "updatedAt" bigint not null,
    deleted boolean not null,
    "fieldTimes" jsonb not null,
    primary key ("worldId", id)
  );
  create index on lists ("worldId", version) where version > 0;

  create table "materialLines" (
    "worldId" uuid not null,
    id uuid not null,
    version bigint not null,
    "listId" uuid not null,
    "itemId" text not null,
    target integer not null,
    have integer not null,
    "order" integer not null,
    "claimedBy" uuid,
    note text not null,
    removed boolean not null,
    "updatedAt" bigint not null,
    "updatedBy" uuid not null,
    "fieldTimes" jsonb not null,
    primary key ("worldId", id)
  );
  create index on "materialLines" ("worldId", version) where version > 0;
  create index on "materialLines" ("listId");

  create table "taskLines" (
    "worldId" uuid not null,
    id uuid not null,
    version bigint not null,
    "listId" uuid not null,
    title text not null,
    done boolean not null,
    "doneBy" uuid,
    "doneAt" bigint,
    "order" integer not null,
    "claimedBy" uuid,
    note text not null,
    removed boolean not null,
    "fieldTimes" jsonb not null,
    primary key ("worldId", id)
  );
  create index on "taskLines" ("worldId", version) where version > 0;
  create index on "taskLines" ("listId");

  create table stocks (
    "worldId" uuid not null,
    id uuid not null,
    version bigint not null,
    "listId" uuid not null,
    "itemId" text not null,
    have integer not null,
    "updatedAt" bigint not null,
    "updatedBy" uuid not null,
    primary key ("worldId", id)
  );
  create index on stocks ("worldId", version) where version > 0;

  create table "planChoices" (
    "worldId" uuid not null,
    id uuid not null,
    version bigint not null,
    subject text not null,
    choice text,
    "fieldTimes" jsonb not null,
    primary key ("worldId", id)
  );
  create index on "planChoices" ("worldId", version) where version > 0;

  create table "counterEntries" (
    "worldId" uuid not null,
    id text collate "C" not null,
    version bigint not null,
    "opId" uuid not null,
    "listId" uuid not null,
    "counterId" uuid not null,
    "counterTable" text not null,
    "memberId" uuid not null,
    at bigint not null,
    seq bigint not null,
    action text not null,
    amount integer not null,
    "initialHave" integer not null,
    "targetBefore" integer not null,
    "haveBefore" integer not null,
    "removedBefore" boolean not null,
    undone boolean not null,
    primary key ("worldId", id)
  );
  create index on "counterEntries" ("worldId", version) where version > 0;
  create index on "counterEntries" ("counterId", at);

  create table "activityEvents" (
    "worldId" uuid not null,
    id uuid not null,
    version bigint not null,
    "listId" uuid not null,
    "memberId" uuid not null,
    type text not null,
    mode text,
    "itemId" text,
    "taskTitle" text,
    delta integer not null,
    amount integer not null,
    "isStock" boolean not null,
    "createdAt" bigint not null,
    "order" bigint not null,
    undone boolean not null,
    primary key ("worldId", id)
  );
  create index on "activityEvents" ("worldId", version) where version > 0;
  create index on "activityEvents" ("worldId", "createdAt", "order") where not undone;

  create table invites (
    code text primary key,
    "worldId" uuid not null,
    "createdBy" uuid not null,
    "expiresAt" bigint not null,
    revoked boolean not null
  );
  create index on invites ("worldId");
`;

const ACCOUNT_TABLES = `
  create table accounts (
    "userId" uuid primary key,
    "displayName" text not null
  );

  create table sessions (
    id text primary key,
    "userId" uuid not null references accounts on delete cascade,
    generation integer not null,
    "expiresAt" bigint not null
  );
  create index on sessions ("userId");

  create table "appleGrants" (
    "userId" uuid not null references accounts on delete cascade,
    "clientId" text not null,
    "encryptedRefreshToken" text not null,
    primary key ("userId", "clientId")
  );

  create table "snapshotChunks" (
    "userId" uuid not null references accounts on delete cascade,
    "worldId" uuid not null,
    "uploadId" uuid not null,
    "chunkIndex" integer not null,
    content text not null,
    "expiresAt" bigint not null,
    primary key ("userId", "worldId", "uploadId", "chunkIndex")
  );

  create table tickets (
    key text primary key,
    value text not null,
    "expiresAt" bigint not null
  );

  create table attempts (
    key text primary key,
    count integer not null,
    "expiresAt" bigint not null
  );
`;

export const initialMigration: Migration = {
  async up(database) {
    await sql.raw(WORLD_TABLES + ACCOUNT_TABLES).execute(database);
  },
};
