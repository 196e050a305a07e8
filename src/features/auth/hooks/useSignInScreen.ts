import { useEffect, useState } from 'react';

import { getUserMessage } from '@/shared/domain/UserFacingError';
import { useServices } from '@/shared/platform/Services';
import { useObservableValue } from '@/shared/react/useObservableValue';

import { useSessionManager } from './useSession';

interface SignInViewModel {
  isExpired: boolean;
  isOffline: boolean;
  isSigningIn: boolean;
  errorMessage: string | null;
  signIn: () => void;
}

export function useSignInScreen(): SignInViewModel {
  const { networkMonitor } = useServices();
  const sessionManager = useSessionManager();
  const { status } = useObservableValue(sessionManager.state);
  const [isOffline, setIsOffline] = useState(false);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(
    () => networkMonitor.subscribe(state => setIsOffline(!state.isConnected)),
    [networkMonitor],
  );

  async function signIn(): Promise<void> {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      await sessionManager.requireServer();
      await sessionManager.signIn();
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    } finally {
      setIsSigningIn(false);
    }
  }

  return { isExpired: status === 'expired', isOffline, isSigningIn, errorMessage, signIn };
}
