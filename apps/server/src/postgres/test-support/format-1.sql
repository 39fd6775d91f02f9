-- pg_dump of a database in the first released format. Never regenerate it.
CREATE TABLE public.accounts (
    "userId" uuid NOT NULL,
    "displayName" text NOT NULL
);
CREATE TABLE public."activityEvents" (
    "worldId" uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    "listId" uuid NOT NULL,
    "memberId" uuid NOT NULL,
    type text NOT NULL,
    mode text,
    "itemId" text,
    "taskTitle" text,
    delta integer NOT NULL,
    amount integer NOT NULL,
    "isStock" boolean NOT NULL,
    "createdAt" bigint NOT NULL,
    "order" bigint NOT NULL,
    undone boolean NOT NULL
);
CREATE TABLE public."appleGrants" (
    "userId" uuid NOT NULL,
    "clientId" text NOT NULL,
    "encryptedRefreshToken" text NOT NULL
);
CREATE TABLE public.attempts (
    key text NOT NULL,
    count integer NOT NULL,
    "expiresAt" bigint NOT NULL
);
CREATE TABLE public.commits (
    "worldId" uuid NOT NULL,
    version bigint NOT NULL,
    token text NOT NULL
);
CREATE TABLE public."counterEntries" (
    "worldId" uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    version bigint NOT NULL,
    "opId" uuid NOT NULL,
    "listId" uuid NOT NULL,
    "counterId" uuid NOT NULL,
    "counterTable" text NOT NULL,
    "memberId" uuid NOT NULL,
    at bigint NOT NULL,
    seq bigint NOT NULL,
    action text NOT NULL,
    amount integer NOT NULL,
    "initialHave" integer NOT NULL,
    "targetBefore" integer NOT NULL,
    "haveBefore" integer NOT NULL,
    "removedBefore" boolean NOT NULL,
    undone boolean NOT NULL
);
CREATE TABLE public.invites (
    code text NOT NULL,
    "worldId" uuid NOT NULL,
    "createdBy" uuid NOT NULL,
    "expiresAt" bigint NOT NULL,
    revoked boolean NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.lists (
    "worldId" uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    kind text NOT NULL,
    name text NOT NULL,
    "order" integer NOT NULL,
    "lineCount" integer NOT NULL,
    "nextOrder" integer NOT NULL,
    "updatedAt" bigint NOT NULL,
    deleted boolean NOT NULL,
    "fieldTimes" jsonb NOT NULL
);
CREATE TABLE public."materialLines" (
    "worldId" uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    "listId" uuid NOT NULL,
    "itemId" text NOT NULL,
    target integer NOT NULL,
    have integer NOT NULL,
    "order" integer NOT NULL,
    "claimedBy" uuid,
    note text NOT NULL,
    removed boolean NOT NULL,
    "updatedAt" bigint NOT NULL,
    "updatedBy" uuid NOT NULL,
    "fieldTimes" jsonb NOT NULL
);
CREATE TABLE public.members (
    "worldId" uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    "userId" uuid NOT NULL,
    "displayName" text NOT NULL,
    role text NOT NULL,
    "joinedAt" bigint NOT NULL,
    "leftAt" bigint
);
CREATE TABLE public.ops (
    "worldId" uuid NOT NULL,
    "opId" uuid NOT NULL,
    "actorId" uuid NOT NULL,
    seq bigint NOT NULL,
    at bigint NOT NULL,
    outcome jsonb NOT NULL
);
CREATE TABLE public."planChoices" (
    "worldId" uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    subject text NOT NULL,
    choice text,
    "fieldTimes" jsonb NOT NULL
);
CREATE TABLE public.sessions (
    id text NOT NULL,
    "userId" uuid NOT NULL,
    generation integer NOT NULL,
    "expiresAt" bigint NOT NULL
);
CREATE TABLE public."snapshotChunks" (
    "userId" uuid NOT NULL,
    "worldId" uuid NOT NULL,
    "uploadId" uuid NOT NULL,
    "chunkIndex" integer NOT NULL,
    content text NOT NULL,
    "expiresAt" bigint NOT NULL
);
CREATE TABLE public.stocks (
    "worldId" uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    "listId" uuid NOT NULL,
    "itemId" text NOT NULL,
    have integer NOT NULL,
    "updatedAt" bigint NOT NULL,
    "updatedBy" uuid NOT NULL
);
CREATE TABLE public."taskLines" (
    "worldId" uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    "listId" uuid NOT NULL,
    title text NOT NULL,
    done boolean NOT NULL,
    "doneBy" uuid,
    "doneAt" bigint,
    "order" integer NOT NULL,
    "claimedBy" uuid,
    note text NOT NULL,
    removed boolean NOT NULL,
    "fieldTimes" jsonb NOT NULL
);
CREATE TABLE public.tickets (
    key text NOT NULL,
    value text NOT NULL,
    "expiresAt" bigint NOT NULL
);
CREATE TABLE public."worldHeads" (
    "worldId" uuid NOT NULL,
    seq bigint NOT NULL,
    clock bigint NOT NULL,
    version bigint NOT NULL,
    token text NOT NULL,
    "uploadId" uuid NOT NULL
);
CREATE TABLE public.worlds (
    id uuid NOT NULL,
    version bigint NOT NULL,
    name text NOT NULL,
    icon text NOT NULL,
    theme text NOT NULL,
    "enabledPacks" text[] NOT NULL,
    "gameVersion" text NOT NULL,
    "preferStonecutter" boolean NOT NULL,
    "ownerId" uuid,
    shared boolean NOT NULL,
    "listCount" integer NOT NULL,
    "nextOrder" integer NOT NULL,
    "createdAt" bigint NOT NULL,
    "updatedAt" bigint NOT NULL,
    deleted boolean NOT NULL,
    "fieldTimes" jsonb NOT NULL
);
INSERT INTO public.accounts VALUES ('aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'Owner');
INSERT INTO public.accounts VALUES ('c438fe75-f69d-51e9-bcda-196e8c03396b', 'Collaborator');
INSERT INTO public."activityEvents" VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 'd4cf0e91-a2fc-455c-a672-ee505cf32be6', 14, '64bf3347-c271-4be6-8b19-ff89d6b4fd2c', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'setTotal', 'total', 'minecraft:quartz', NULL, 8, 8, true, 1798761600000, 8, false);
INSERT INTO public."activityEvents" VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 'accdca30-2830-51b3-a149-1373b717bd7c', 15, '64bf3347-c271-4be6-8b19-ff89d6b4fd2c', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'completed', NULL, 'minecraft:quartz', NULL, 0, 144, false, 1798761600000, 17, false);
INSERT INTO public."activityEvents" VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 'c7bf5405-99a4-4fc7-ba28-0f837612c075', 16, '64bf3347-c271-4be6-8b19-ff89d6b4fd2c', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'collected', 'collected', 'minecraft:quartz', NULL, 150, 150, false, 1798761600000, 16, false);
INSERT INTO public."appleGrants" VALUES ('aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'test.villageplanner.app', 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..GNOQq2dKPWcbJLDH.E_LvhNmPc9AgCItLFEc5ixKWDDiB5w.avm8wXd9w-rqprAf8zu_AQ');
INSERT INTO public.attempts VALUES ('signInsPerAddress 127.0.0.1', 1, 1798762500000);
INSERT INTO public.attempts VALUES ('createdInvitesPerWorld fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 1, 1798848000000);
INSERT INTO public.attempts VALUES ('invalidInvitesPerAccount c438fe75-f69d-51e9-bcda-196e8c03396b', 0, 1798762500000);
INSERT INTO public.attempts VALUES ('invalidInvitesPerAddress 127.0.0.1', 0, 1798762500000);
INSERT INTO public.commits VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 3, 'I_he4Wt5TOlR');
INSERT INTO public.commits VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 4, 'un6WS2ndiRog');
INSERT INTO public.commits VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 5, 'sKRspfBZXCTD');
INSERT INTO public.commits VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 16, 'X_eDEDlBTYrV');
INSERT INTO public."counterEntries" VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '173c9b2e-97ae-4e58-a446-008543cf7408:0', 11, '173c9b2e-97ae-4e58-a446-008543cf7408', '64bf3347-c271-4be6-8b19-ff89d6b4fd2c', 'd3b9c17e-0e93-5520-9196-39626718e2ee', 'materialLines', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, 2, 'add', 72, 0, 72, 0, false, false);
INSERT INTO public."counterEntries" VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 'd4cf0e91-a2fc-455c-a672-ee505cf32be6:0', 12, 'd4cf0e91-a2fc-455c-a672-ee505cf32be6', '64bf3347-c271-4be6-8b19-ff89d6b4fd2c', 'b75719ac-1da1-5773-9ce9-3f10a5b9d30a', 'stocks', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, 4, 'setHave', 8, 0, 0, 0, false, false);
INSERT INTO public."counterEntries" VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 'c7bf5405-99a4-4fc7-ba28-0f837612c075:0', 13, 'c7bf5405-99a4-4fc7-ba28-0f837612c075', '64bf3347-c271-4be6-8b19-ff89d6b4fd2c', 'd3b9c17e-0e93-5520-9196-39626718e2ee', 'materialLines', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, 8, 'adjust', 150, 0, 144, 0, false, false);
INSERT INTO public.invites VALUES ('BPHVF6F7', 'fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1799366400000, false);
INSERT INTO public.kysely_migration VALUES ('001-initial', '2027-01-08T20:46:27.418Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.lists VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '64bf3347-c271-4be6-8b19-ff89d6b4fd2c', 6, 'project', 'Ayuntamiento', 3, 2, 2, 1798761600000, false, '{"name": 1798761600000, "order": 1798761600000}');
INSERT INTO public."materialLines" VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 'd3b9c17e-0e93-5520-9196-39626718e2ee', 7, '64bf3347-c271-4be6-8b19-ff89d6b4fd2c', 'minecraft:quartz', 144, 150, 0, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'Cañón 🧱', false, 1798761600000, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', '{"note": 1798761600000, "claimedBy": 1798761600000}');
INSERT INTO public.members VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '890a85d5-49b3-5e64-945d-a2fdf65c2cae', 4, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'Owner', 'owner', 1798761600000, NULL);
INSERT INTO public.members VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '78b0e188-d97f-5f77-8e45-7fd2d93a7265', 5, 'c438fe75-f69d-51e9-bcda-196e8c03396b', 'Collaborator', 'collaborator', 1798761600001, NULL);
INSERT INTO public.ops VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '694b2a12-09bd-439b-9098-95faf48ce08d', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '173c9b2e-97ae-4e58-a446-008543cf7408', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 2, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '1c53c3c9-b81a-4c0d-92d9-d346a51ab4f0', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 3, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 'd4cf0e91-a2fc-455c-a672-ee505cf32be6', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 4, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '15c4bc38-93e3-43f7-ae5c-9d7dce04d0db', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 5, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '8a1666d6-36c7-465f-acf1-6aa7b307e3ba', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 6, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '7750a215-3a39-4601-8409-3583f00db974', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 7, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 'c7bf5405-99a4-4fc7-ba28-0f837612c075', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 8, 1798761600000, '{"status": "applied"}');
INSERT INTO public."planChoices" VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '50ecb687-cf96-5d58-96a0-435859e2b87b', 10, 'tag planks', 'minecraft:oak_planks', '{"choice": 1798761600000}');
INSERT INTO public.sessions VALUES ('cC7DmnvB07eC7RKMs3qvhQ', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 0, 1814313600000);
INSERT INTO public.sessions VALUES ('7nWII5lmWrW-jg5QJVplTA', 'c438fe75-f69d-51e9-bcda-196e8c03396b', 0, 1814313600000);
INSERT INTO public.stocks VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 'b75719ac-1da1-5773-9ce9-3f10a5b9d30a', 9, '64bf3347-c271-4be6-8b19-ff89d6b4fd2c', 'minecraft:quartz', 8, 1798761600000, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c');
INSERT INTO public."taskLines" VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', '88d11885-b464-493a-9aed-6c4df453deaf', 8, '64bf3347-c271-4be6-8b19-ff89d6b4fd2c', 'Dig the moat', false, NULL, NULL, 1, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', '', false, '{"claimedBy": 1798761600000}');
INSERT INTO public."worldHeads" VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 8, 1798761600000, 16, 'X_eDEDlBTYrV', 'e57863bc-7623-437c-a0ea-b979383a9eaf');
INSERT INTO public.worlds VALUES ('fa2c816e-e4da-408a-aa8c-e8653b24ae2c', 1, 'Survival', 'minecraft:quartz', 'plains', '{minecraft}', '1.21.1', false, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', true, 1, 1, 0, 0, false, '{}');
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY ("userId");
ALTER TABLE ONLY public."activityEvents"
    ADD CONSTRAINT "activityEvents_pkey" PRIMARY KEY ("worldId", id);
ALTER TABLE ONLY public."appleGrants"
    ADD CONSTRAINT "appleGrants_pkey" PRIMARY KEY ("userId", "clientId");
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.commits
    ADD CONSTRAINT commits_pkey PRIMARY KEY ("worldId", version);
ALTER TABLE ONLY public."counterEntries"
    ADD CONSTRAINT "counterEntries_pkey" PRIMARY KEY ("worldId", id);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.lists
    ADD CONSTRAINT lists_pkey PRIMARY KEY ("worldId", id);
ALTER TABLE ONLY public."materialLines"
    ADD CONSTRAINT "materialLines_pkey" PRIMARY KEY ("worldId", id);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_pkey PRIMARY KEY ("worldId", id);
ALTER TABLE ONLY public.ops
    ADD CONSTRAINT ops_pkey PRIMARY KEY ("worldId", "opId");
ALTER TABLE ONLY public."planChoices"
    ADD CONSTRAINT "planChoices_pkey" PRIMARY KEY ("worldId", id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."snapshotChunks"
    ADD CONSTRAINT "snapshotChunks_pkey" PRIMARY KEY ("userId", "worldId", "uploadId", "chunkIndex");
ALTER TABLE ONLY public.stocks
    ADD CONSTRAINT stocks_pkey PRIMARY KEY ("worldId", id);
ALTER TABLE ONLY public."taskLines"
    ADD CONSTRAINT "taskLines_pkey" PRIMARY KEY ("worldId", id);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public."worldHeads"
    ADD CONSTRAINT "worldHeads_pkey" PRIMARY KEY ("worldId");
ALTER TABLE ONLY public.worlds
    ADD CONSTRAINT worlds_pkey PRIMARY KEY (id);
CREATE INDEX "activityEvents_worldId_createdAt_order_idx" ON public."activityEvents" USING btree ("worldId", "createdAt", "order") WHERE (NOT undone);
CREATE INDEX "activityEvents_worldId_version_idx" ON public."activityEvents" USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "counterEntries_counterId_at_idx" ON public."counterEntries" USING btree ("counterId", at);
CREATE INDEX "counterEntries_worldId_version_idx" ON public."counterEntries" USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "invites_worldId_idx" ON public.invites USING btree ("worldId");
CREATE INDEX "lists_worldId_version_idx" ON public.lists USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "materialLines_listId_idx" ON public."materialLines" USING btree ("listId");
CREATE INDEX "materialLines_worldId_version_idx" ON public."materialLines" USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "members_userId_idx" ON public.members USING btree ("userId");
CREATE INDEX "members_worldId_version_idx" ON public.members USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "planChoices_worldId_version_idx" ON public."planChoices" USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "sessions_userId_idx" ON public.sessions USING btree ("userId");
CREATE INDEX "stocks_worldId_version_idx" ON public.stocks USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "taskLines_listId_idx" ON public."taskLines" USING btree ("listId");
CREATE INDEX "taskLines_worldId_version_idx" ON public."taskLines" USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX worlds_deleted_idx ON public.worlds USING btree (deleted) WHERE deleted;
ALTER TABLE ONLY public."appleGrants"
    ADD CONSTRAINT "appleGrants_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.accounts("userId") ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.accounts("userId") ON DELETE CASCADE;
ALTER TABLE ONLY public."snapshotChunks"
    ADD CONSTRAINT "snapshotChunks_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.accounts("userId") ON DELETE CASCADE;
