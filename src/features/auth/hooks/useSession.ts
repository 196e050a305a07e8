import { createRequiredContext } from '@/shared/react/createRequiredContext';

import type { SessionManager } from '../application/SessionManager';
import type { Account } from '../domain/session';

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
