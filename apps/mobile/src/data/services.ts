import { createContext, use } from 'react';
import type { Monitor } from '../platform/monitoring/monitor.ts';
import type { SecureStorage } from '../platform/secure-storage-types.ts';
import type { SignInProvider } from '../platform/sign-in/sign-in-provider.ts';
import type { SqlConnection } from './store/database/sql-connection.ts';
import type { SyncApi } from './sync/sync-api.ts';

export interface SharingServices {
  /** The origin of `api`, which also serves the privacy policy and the other pages. */
  serverUrl: string;
  api: SyncApi;
  signInProvider: SignInProvider;
  secureStorage: SecureStorage;
  /** Where the web build is hosted. Without it, a phone's invite links open only the app. */
  webAppUrl?: string;
}

/** The dependencies of `createApp`. The dev entry point passes stand-ins. */
export interface Services {
  openSqlConnection: () => Promise<SqlConnection>;
  monitor: Monitor;
  /** Null in a build that has no server. */
  sharing: SharingServices | null;
  /** The privacy policy of a build that has no server to serve one. */
  privacyUrl?: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
