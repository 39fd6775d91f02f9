export { AccountSection } from './account/AccountSection.tsx';
export { useIsSharingAvailable } from './sharing-context.ts';
export { DetachNotices } from './status/DetachNotices.tsx';
export { DetachRedirect } from './status/DetachRedirect.tsx';
export { MemberStrip } from './status/MemberStrip.tsx';
export { SyncProblemBar } from './status/SyncProblemBar.tsx';
export { SyncStatusText } from './status/SyncStatusText.tsx';
export { useMemberAvatars } from './use-member-avatars.ts';
