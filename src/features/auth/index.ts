export { SessionManager } from './application/SessionManager';
export type { Account } from './domain/session';
export {
  AccountContext,
  SessionManagerContext,
  useAccount,
  useSessionManager,
} from './hooks/useSession';
