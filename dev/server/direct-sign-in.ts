import type { Session } from '@village-planner/domain/wire';
import { registerAccount } from '@village-planner/server/service/accounts.ts';
import type { ServiceContext } from '@village-planner/server/service/context.ts';
import { createSession } from '@village-planner/server/service/sessions.ts';
import { getStandInSubject } from './apple-stand-in.ts';

/** Creates a session for the account that `name` gets on the Apple stand-in's page. */
export async function signInDirectly(context: ServiceContext, name: string): Promise<Session> {
  return createSession(context, await registerAccount(context, getStandInSubject(name), name));
}
