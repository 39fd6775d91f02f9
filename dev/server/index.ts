export { startDevBackend } from './dev-backend.ts';
export { createThrowawayDatabase } from './throwaway-database.ts';
