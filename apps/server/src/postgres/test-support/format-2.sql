-- pg_dump of a database in the second format. Never regenerate it.
CREATE TABLE public.accounts (
    "userId" uuid NOT NULL,
    "displayName" text NOT NULL,
    "appleKey" uuid NOT NULL
);
CREATE TABLE public."activityEvents" (
    "worldId" uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    "listId" uuid,
    "memberId" uuid NOT NULL,
    type text NOT NULL,
    mode text,
    "itemId" text,
    "taskId" uuid,
    "taskTitle" text,
    delta integer NOT NULL,
    amount integer NOT NULL,
    gathered integer NOT NULL,
    crafted integer NOT NULL,
    "isStock" boolean NOT NULL,
    details jsonb NOT NULL,
    "changeId" uuid,
    "changeKind" text,
    "createdAt" bigint NOT NULL,
    "order" bigint NOT NULL,
    restored boolean NOT NULL,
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
    "memberId" uuid NOT NULL,
    at bigint NOT NULL,
    seq bigint NOT NULL,
    undone boolean NOT NULL,
    "itemId" text NOT NULL,
    "listId" uuid,
    change jsonb NOT NULL,
    "craftedAmount" integer NOT NULL,
    effects jsonb NOT NULL,
    rise integer NOT NULL,
    "completedTarget" integer
);
CREATE TABLE public."fieldEdits" (
    "worldId" uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    version bigint NOT NULL,
    "opId" uuid NOT NULL,
    "memberId" uuid NOT NULL,
    at bigint NOT NULL,
    seq bigint NOT NULL,
    undone boolean NOT NULL,
    "rowTable" text NOT NULL,
    "rowId" uuid NOT NULL,
    "newValues" jsonb NOT NULL,
    "previousValues" jsonb NOT NULL,
    "previousTimes" jsonb NOT NULL
);
CREATE TABLE public.invites (
    code text NOT NULL,
    "worldId" uuid NOT NULL,
    "createdBy" uuid NOT NULL,
    "expiresAt" bigint NOT NULL,
    revoked boolean NOT NULL
);
CREATE TABLE public.jobs (
    "worldId" uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    "listId" uuid,
    "itemId" text,
    "taskId" uuid,
    "subjectId" uuid NOT NULL,
    "memberId" uuid NOT NULL,
    amount integer,
    "assignedBy" uuid NOT NULL,
    "assignedAt" bigint NOT NULL,
    released boolean NOT NULL,
    "fieldTimes" jsonb NOT NULL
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
    "fieldTimes" jsonb NOT NULL,
    note text NOT NULL,
    coordinates text NOT NULL,
    "openLineCount" integer NOT NULL,
    archived boolean NOT NULL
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
    note text NOT NULL,
    removed boolean NOT NULL,
    "updatedAt" bigint NOT NULL,
    "updatedBy" uuid NOT NULL,
    "fieldTimes" jsonb NOT NULL,
    "discardedHave" integer NOT NULL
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
    "expiresAt" bigint NOT NULL,
    "createdAt" bigint NOT NULL
);
CREATE TABLE public."snapshotChunks" (
    "userId" uuid NOT NULL,
    "worldId" uuid NOT NULL,
    "uploadId" uuid NOT NULL,
    "chunkIndex" integer NOT NULL,
    content text NOT NULL,
    "expiresAt" bigint NOT NULL
);
CREATE TABLE public."storageItems" (
    "worldId" uuid NOT NULL,
    id uuid NOT NULL,
    version bigint NOT NULL,
    "itemId" text NOT NULL,
    have integer NOT NULL,
    note text NOT NULL,
    "updatedAt" bigint NOT NULL,
    "updatedBy" uuid NOT NULL,
    "fieldTimes" jsonb NOT NULL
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
    note text NOT NULL,
    removed boolean NOT NULL,
    "fieldTimes" jsonb NOT NULL,
    "doneEventId" uuid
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
    "fieldTimes" jsonb NOT NULL,
    "storageItemCount" integer NOT NULL,
    "choiceCount" integer NOT NULL,
    "jobCount" integer NOT NULL
);
INSERT INTO public.accounts VALUES ('aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'Owner', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c');
INSERT INTO public.accounts VALUES ('ebaf7fb2-39fc-5e61-87d5-3aed57c85104', 'Friend', 'ebaf7fb2-39fc-5e61-87d5-3aed57c85104');
INSERT INTO public."activityEvents" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'fdab8fda-00b9-4c8d-bdcf-2430305c7eca', 4, '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'listCreated', NULL, NULL, NULL, NULL, 0, 0, 0, 0, false, '{}', NULL, NULL, 1, 0, false, false);
INSERT INTO public."activityEvents" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'ca4ee71a-10cf-4443-930f-9703c2dffe8e', 5, '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'requested', NULL, 'minecraft:quartz', NULL, NULL, 0, 72, 0, 0, false, '{}', NULL, NULL, 2, 1, false, false);
INSERT INTO public."activityEvents" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '52803077-57cd-4b45-8e91-268cbb14b75c', 8, NULL, 'ebaf7fb2-39fc-5e61-87d5-3aed57c85104', 'memberJoined', NULL, NULL, NULL, NULL, 0, 0, 0, 0, false, '{}', NULL, NULL, 1798761600000, 9, false, false);
INSERT INTO public."activityEvents" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'c84c6a56-274b-4a35-bdb0-a50075c47142', 23, '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'taskAdded', NULL, NULL, 'e2544488-31b7-48bf-b914-cf13fda2540a', 'Light the mine', 0, 0, 0, 0, false, '{}', NULL, NULL, 1798761600000, 15, false, false);
INSERT INTO public."activityEvents" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '625e5423-9e70-5adb-b4ba-1fc3ca48f4a7', 24, '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'taskDone', NULL, NULL, 'e2544488-31b7-48bf-b914-cf13fda2540a', 'Light the mine', 0, 0, 0, 0, false, '{}', NULL, NULL, 1798761600000, 19, false, false);
INSERT INTO public."activityEvents" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '608b86a2-a26d-4ca1-9b66-0ed6f05728e1', 25, NULL, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'collected', 'collected', 'minecraft:oak_log', NULL, NULL, 5, 5, 5, 0, true, '{}', NULL, NULL, 1798761600000, 21, false, false);
INSERT INTO public."activityEvents" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'c56e3ce8-458c-4098-bf07-f4b3b6f8c702', 26, '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'jobAsked', NULL, 'minecraft:quartz', NULL, NULL, 0, 32, 0, 0, false, '{"assigneeId": "ebaf7fb2-39fc-5e61-87d5-3aed57c85104"}', NULL, NULL, 1798761600000, 24, false, false);
INSERT INTO public."activityEvents" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'bc60ed0c-0e1d-471b-bedd-7c599067eb8d', 27, '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'collected', 'collected', 'minecraft:quartz', NULL, NULL, 16, 16, 16, 0, false, '{}', NULL, NULL, 1798761600000, 30, false, false);
INSERT INTO public.attempts VALUES ('createdInvitesPerWorld fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 1, 1798848000000);
INSERT INTO public.attempts VALUES ('invalidInvitesPerAccount ebaf7fb2-39fc-5e61-87d5-3aed57c85104', 0, 1798762500000);
INSERT INTO public.attempts VALUES ('invalidInvitesPerAddress 127.0.0.1', 0, 1798762500000);
INSERT INTO public.commits VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 5, 'sEOsLFmZVeBG');
INSERT INTO public.commits VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 6, 'cwz3Z5xsi_n5');
INSERT INTO public.commits VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 8, '0MvPlg9GN-xB');
INSERT INTO public.commits VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 27, 'cJw0Vep0tWSf');
INSERT INTO public."counterEntries" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '608b86a2-a26d-4ca1-9b66-0ed6f05728e1:0', 16, '608b86a2-a26d-4ca1-9b66-0ed6f05728e1', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, 7, false, 'minecraft:oak_log', NULL, '{"delta": 5, "action": "adjust"}', 0, '[{"have": 5, "listId": null, "target": 0, "discardedHave": 0, "togglesRemoved": false}]', 5, NULL);
INSERT INTO public."counterEntries" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'bc60ed0c-0e1d-471b-bedd-7c599067eb8d:0', 17, 'bc60ed0c-0e1d-471b-bedd-7c599067eb8d', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, 10, false, 'minecraft:quartz', '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', '{"delta": 16, "action": "adjust"}', 0, '[{"have": 16, "listId": "47a4136c-9d35-42ed-ab73-b6dfa4111ba5", "target": 0, "discardedHave": 0, "togglesRemoved": false}]', 16, NULL);
INSERT INTO public."fieldEdits" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '75f833f9-7766-4861-a43f-c22bacb6801b:0', 18, '75f833f9-7766-4861-a43f-c22bacb6801b', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, 4, false, 'lists', '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', '{"note": "By the river", "coordinates": "120 64 -35"}', '{"note": "", "coordinates": ""}', '{"note": 0, "coordinates": 0}');
INSERT INTO public."fieldEdits" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'c84c6a56-274b-4a35-bdb0-a50075c47142:0', 19, 'c84c6a56-274b-4a35-bdb0-a50075c47142', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, 5, false, 'taskLines', 'e2544488-31b7-48bf-b914-cf13fda2540a', '{"removed": false}', '{"removed": true}', '{"removed": 0}');
INSERT INTO public."fieldEdits" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'cdcd5e6e-83b9-4ffb-8f5c-67a812f499dc:0', 20, 'cdcd5e6e-83b9-4ffb-8f5c-67a812f499dc', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, 6, false, 'taskLines', 'e2544488-31b7-48bf-b914-cf13fda2540a', '{"done": true, "doneEventId": null}', '{"done": false, "doneEventId": null}', '{"done": 0, "doneEventId": 0}');
INSERT INTO public."fieldEdits" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'c56e3ce8-458c-4098-bf07-f4b3b6f8c702:0', 21, 'c56e3ce8-458c-4098-bf07-f4b3b6f8c702', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, 8, false, 'jobs', '8f343f39-da03-5b93-9838-4a24ea5fac82', '{"amount": 32, "released": false, "assignedAt": 1798761600000, "assignedBy": "aec41a78-ed0f-5d58-979f-4c2f9c07562c"}', '{"amount": 32, "released": true, "assignedAt": 1798761600000, "assignedBy": "aec41a78-ed0f-5d58-979f-4c2f9c07562c"}', '{"amount": 0, "released": 0, "assignedAt": 0, "assignedBy": 0}');
INSERT INTO public."fieldEdits" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '3e5d3b86-d978-4cd5-910d-932cb0986885:0', 22, '3e5d3b86-d978-4cd5-910d-932cb0986885', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, 9, false, 'planChoices', '0370786f-92d8-596e-a55a-a9dcff2ab251', '{"choice": "minecraft:spruce_planks"}', '{"choice": null}', '{"choice": 0}');
INSERT INTO public.invites VALUES ('8FZ5JY5E', 'fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1799366400000, false);
INSERT INTO public.jobs VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '8f343f39-da03-5b93-9838-4a24ea5fac82', 14, '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', 'minecraft:quartz', NULL, 'c83f3013-f296-5d83-9234-60b338d176e3', 'ebaf7fb2-39fc-5e61-87d5-3aed57c85104', 32, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, false, '{"amount": 1798761600000, "released": 1798761600000, "assignedAt": 1798761600000, "assignedBy": 1798761600000}');
INSERT INTO public.kysely_migration VALUES ('001-initial', '2027-01-09T13:44:01.856Z');
INSERT INTO public.kysely_migration VALUES ('002-storage-and-jobs', '2027-01-09T13:44:02.018Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.lists VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', 10, 'project', 'Town hall', 0, 2, 2, 1798761600000, false, '{"note": 1798761600000, "coordinates": 1798761600000}', 'By the river', '120 64 -35', 1, false);
INSERT INTO public."materialLines" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'c83f3013-f296-5d83-9234-60b338d176e3', 11, '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', 'minecraft:quartz', 72, 16, 0, '', false, 1798761600000, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', '{}', 0);
INSERT INTO public.members VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '71af6eb2-6a30-54b7-ad00-10a5611f8f38', 6, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 'Owner', 'owner', 1798761600000, NULL);
INSERT INTO public.members VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'b1267426-8d4c-50c4-879c-db16bd83b831', 7, 'ebaf7fb2-39fc-5e61-87d5-3aed57c85104', 'Friend', 'collaborator', 1798761600001, NULL);
INSERT INTO public.ops VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '75f833f9-7766-4861-a43f-c22bacb6801b', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 4, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'c84c6a56-274b-4a35-bdb0-a50075c47142', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 5, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'cdcd5e6e-83b9-4ffb-8f5c-67a812f499dc', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 6, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '608b86a2-a26d-4ca1-9b66-0ed6f05728e1', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 7, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'c56e3ce8-458c-4098-bf07-f4b3b6f8c702', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 8, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '3e5d3b86-d978-4cd5-910d-932cb0986885', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 9, 1798761600000, '{"status": "applied"}');
INSERT INTO public.ops VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'bc60ed0c-0e1d-471b-bedd-7c599067eb8d', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 10, 1798761600000, '{"status": "applied"}');
INSERT INTO public."planChoices" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', '0370786f-92d8-596e-a55a-a9dcff2ab251', 15, '#minecraft:planks', 'minecraft:spruce_planks', '{"choice": 1798761600000}');
INSERT INTO public.sessions VALUES ('did6uoqIJfqr9aLDHOpzZA', 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 0, 1814313600000, 1798761600000);
INSERT INTO public.sessions VALUES ('1VYqCzNX-cRecGXRq9PriQ', 'ebaf7fb2-39fc-5e61-87d5-3aed57c85104', 0, 1814313600000, 1798761600000);
INSERT INTO public."storageItems" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'beb7dff6-0c6b-5337-9056-786ff9255bb6', 13, 'minecraft:oak_log', 5, '', 1798761600000, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', '{}');
INSERT INTO public."taskLines" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 'e2544488-31b7-48bf-b914-cf13fda2540a', 12, '47a4136c-9d35-42ed-ab73-b6dfa4111ba5', 'Light the mine', true, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', 1798761600000, 1, '', false, '{"done": 1798761600000, "removed": 1798761600000, "doneEventId": 1798761600000}', '625e5423-9e70-5adb-b4ba-1fc3ca48f4a7');
INSERT INTO public."worldHeads" VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 10, 1798761600000, 27, 'cJw0Vep0tWSf', '03484780-5ef3-4a41-ad43-c2bdf1e57648');
INSERT INTO public.worlds VALUES ('fc4904f7-6cb0-4244-9d6b-57ad98b31db0', 9, 'Survival', 'minecraft:quartz', 'plains', '{minecraft}', '1.21.1', false, 'aec41a78-ed0f-5d58-979f-4c2f9c07562c', true, 1, 1, 0, 0, false, '{}', 1, 1, 1);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT "accounts_appleKey_key" UNIQUE ("appleKey");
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
ALTER TABLE ONLY public."fieldEdits"
    ADD CONSTRAINT "fieldEdits_pkey" PRIMARY KEY ("worldId", id);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.jobs
    ADD CONSTRAINT jobs_pkey PRIMARY KEY ("worldId", id);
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
ALTER TABLE ONLY public."storageItems"
    ADD CONSTRAINT "storageItems_pkey" PRIMARY KEY ("worldId", id);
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
CREATE INDEX "counterEntries_itemId_worldId_at_idx" ON public."counterEntries" USING btree ("itemId", "worldId", at);
CREATE INDEX "counterEntries_opId_worldId_idx" ON public."counterEntries" USING btree ("opId", "worldId");
CREATE INDEX "counterEntries_worldId_version_idx" ON public."counterEntries" USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "fieldEdits_opId_worldId_idx" ON public."fieldEdits" USING btree ("opId", "worldId");
CREATE INDEX "fieldEdits_rowId_worldId_idx" ON public."fieldEdits" USING btree ("rowId", "worldId");
CREATE INDEX "fieldEdits_worldId_version_idx" ON public."fieldEdits" USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "invites_worldId_idx" ON public.invites USING btree ("worldId");
CREATE INDEX "jobs_subjectId_worldId_idx" ON public.jobs USING btree ("subjectId", "worldId");
CREATE INDEX "jobs_worldId_version_idx" ON public.jobs USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "lists_worldId_version_idx" ON public.lists USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "materialLines_itemId_worldId_idx" ON public."materialLines" USING btree ("itemId", "worldId");
CREATE INDEX "materialLines_listId_idx" ON public."materialLines" USING btree ("listId");
CREATE INDEX "materialLines_worldId_version_idx" ON public."materialLines" USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "members_userId_idx" ON public.members USING btree ("userId");
CREATE INDEX "members_worldId_version_idx" ON public.members USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "planChoices_worldId_version_idx" ON public."planChoices" USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "sessions_userId_idx" ON public.sessions USING btree ("userId");
CREATE INDEX "storageItems_worldId_version_idx" ON public."storageItems" USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX "taskLines_listId_idx" ON public."taskLines" USING btree ("listId");
CREATE INDEX "taskLines_worldId_version_idx" ON public."taskLines" USING btree ("worldId", version) WHERE (version > 0);
CREATE INDEX worlds_deleted_idx ON public.worlds USING btree (deleted) WHERE deleted;
ALTER TABLE ONLY public."appleGrants"
    ADD CONSTRAINT "appleGrants_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.accounts("userId") ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.accounts("userId") ON DELETE CASCADE;
ALTER TABLE ONLY public."snapshotChunks"
    ADD CONSTRAINT "snapshotChunks_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.accounts("userId") ON DELETE CASCADE;
