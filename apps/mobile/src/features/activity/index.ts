export { ActivityAnnouncer } from './ActivityAnnouncer.tsx';
export { ActivityLink } from './ActivityLink.tsx';
