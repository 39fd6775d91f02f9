import { createContext, use } from 'react';
import type { SqlConnection } from '../store/database/sql-connection.ts';

/** What an entry point hands to `createApp`. The dev entry point hands in stand-ins. */
export interface Services {
  openSqlConnection: () => Promise<SqlConnection>;
  /** Receives an error that a screen threw while rendering. */
  reportCrash: (error: unknown) => void;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
