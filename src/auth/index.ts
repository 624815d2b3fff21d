export { SessionProvider, useAccountStore, useActiveSession, useSession } from './SessionProvider';
export { useUsage } from './useUsage';
export { useUser } from './useUser';
