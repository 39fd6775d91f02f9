import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';
import { upgradeWorlds } from './002-upgrade-worlds.ts';

// The two history tables are copied into new ones, which leaves no dead rows behind.
const BEFORE_UPGRADE = `
  -- A device keeps its world until a first share finishes, and uploads missing chunks again.
  truncate "snapshotChunks";

  alter table accounts add "appleKey" uuid unique;
  update accounts set "appleKey" = "userId";
  alter table sessions add "createdAt" bigint not null default 0;

  alter table worlds
    add "storageItemCount" integer, add "choiceCount" integer, add "jobCount" integer;
  alter table lists
    add note text, add coordinates text, add "openLineCount" integer, add archived boolean;
  alter table "materialLines" add "discardedHave" integer;
  alter table "taskLines" add "doneEventId" uuid;

  alter table "counterEntries" rename to "counterEntriesV1";
  alter index "counterEntries_pkey" rename to "counterEntriesV1_pkey";
  alter table "activityEvents" rename to "activityEventsV1";
  alter index "activityEvents_pkey" rename to "activityEventsV1_pkey";

  create table "storageItems" (
    "worldId" uuid not null,
    id uuid not null,
    version bigint not null,
    "itemId" text not null,
    have integer not null,
    note text not null,
    "updatedAt" bigint not null,
    "updatedBy" uuid not null,
    "fieldTimes" jsonb not null,
    primary key ("worldId", id)
  );

  create table jobs (
    "worldId" uuid not null,
    id uuid not null,
    version bigint not null,
    "listId" uuid,
    "itemId" text,
    "taskId" uuid,
    "subjectId" uuid not null,
    "memberId" uuid not null,
    amount integer,
    "assignedBy" uuid not null,
    "assignedAt" bigint not null,
    released boolean not null,
    "fieldTimes" jsonb not null,
    primary key ("worldId", id)
  );

  create table "counterEntries" (
    "worldId" uuid not null,
    id text collate "C" not null,
    version bigint not null,
    "opId" uuid not null,
    "memberId" uuid not null,
    at bigint not null,
    seq bigint not null,
    undone boolean not null,
    "itemId" text not null,
    "listId" uuid,
    change jsonb not null,
    "craftedAmount" integer not null,
    effects jsonb not null,
    rise integer not null,
    "completedTarget" integer,
    primary key ("worldId", id)
  );

  create table "fieldEdits" (
    "worldId" uuid not null,
    id text collate "C" not null,
    version bigint not null,
    "opId" uuid not null,
    "memberId" uuid not null,
    at bigint not null,
    seq bigint not null,
    undone boolean not null,
    "rowTable" text not null,
    "rowId" uuid not null,
    "newValues" jsonb not null,
    "previousValues" jsonb not null,
    "previousTimes" jsonb not null,
    primary key ("worldId", id)
  );

  create table "activityEvents" (
    "worldId" uuid not null,
    id uuid not null,
    version bigint not null,
    "listId" uuid,
    "memberId" uuid not null,
    type text not null,
    mode text,
    "itemId" text,
    "taskId" uuid,
    "taskTitle" text,
    delta integer not null,
    amount integer not null,
    gathered integer not null,
    crafted integer not null,
    "isStock" boolean not null,
    details jsonb not null,
    "changeId" uuid,
    "changeKind" text,
    "createdAt" bigint not null,
    "order" bigint not null,
    restored boolean not null,
    undone boolean not null,
    primary key ("worldId", id)
  );
`;

// No look-up index starts with "worldId", so that none competes with a primary key.
const AFTER_UPGRADE = `
  drop table stocks, "counterEntriesV1", "activityEventsV1";

  alter table accounts alter "appleKey" set not null;
  alter table sessions alter "createdAt" drop default;
  alter table worlds
    alter "storageItemCount" set not null,
    alter "choiceCount" set not null,
    alter "jobCount" set not null;
  alter table lists
    alter note set not null,
    alter coordinates set not null,
    alter "openLineCount" set not null,
    alter archived set not null;
  alter table "materialLines" alter "discardedHave" set not null, drop "claimedBy";
  alter table "taskLines" drop "claimedBy";

  create index on "materialLines" ("itemId", "worldId");
  create index on "storageItems" ("worldId", version) where version > 0;
  create index on jobs ("worldId", version) where version > 0;
  create index on jobs ("subjectId", "worldId");
  create index on "counterEntries" ("worldId", version) where version > 0;
  create index on "counterEntries" ("itemId", "worldId", at);
  create index on "counterEntries" ("opId", "worldId");
  create index on "fieldEdits" ("worldId", version) where version > 0;
  create index on "fieldEdits" ("opId", "worldId");
  create index on "fieldEdits" ("rowId", "worldId");
  create index on "activityEvents" ("worldId", version) where version > 0;
  create index on "activityEvents" ("worldId", "createdAt", "order") where not undone;
`;

export const storageAndJobsMigration: Migration = {
  async up(database) {
    await sql.raw(BEFORE_UPGRADE).execute(database);
    await upgradeWorlds(database);
    await sql.raw(AFTER_UPGRADE).execute(database);
  },
};
