import DatabaseIcon from 'lucide-react-native/icons/database';

import { AccountContext } from '@/features/auth';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { DocumentCacheContext } from '@/features/documents';
import { SyncEngineContext } from '@/features/sync';
import { ApiContext } from '@/shared/api/ApiContext';
import { DatabaseProvider } from '@/shared/database/DatabaseContext';
import { getUserMessage } from '@/shared/domain/UserFacingError';
import { useObservableValue } from '@/shared/react/useObservableValue';
import { Button, LoadingState, Screen, StateMessage } from '@/shared/ui';

import type { AppRuntime } from './AppRuntime';
import { RootNavigator } from './navigation/RootNavigator';

/** Shows Sign-in, or the signed-in account's screens with its own database. */
export function SessionGate({ runtime }: { runtime: AppRuntime }) {
  const session = useObservableValue(runtime.sessionManager.state);
  const accountRuntime = useObservableValue(runtime.account);
  const openError = useObservableValue(runtime.openError);

  if (session.status === 'signedOut' || session.status === 'expired') {
    return <SignInScreen />;
  }
  if (openError !== null) {
    return (
      <Screen>
        <StateMessage
          icon={DatabaseIcon}
          tone="destructive"
          title="Couldn’t open your work"
          message={getUserMessage(openError)}
        >
          <Button label="Try again" onPress={() => runtime.followSession()} />
        </StateMessage>
      </Screen>
    );
  }
  if (session.status === 'loading' || accountRuntime?.accountId !== session.account.id) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <AccountContext key={session.account.id} value={session.account}>
      <DatabaseProvider database={accountRuntime.database}>
        <ApiContext value={accountRuntime.api}>
          <SyncEngineContext value={accountRuntime.syncEngine}>
            <DocumentCacheContext value={accountRuntime.documentCache}>
              <RootNavigator />
            </DocumentCacheContext>
          </SyncEngineContext>
        </ApiContext>
      </DatabaseProvider>
    </AccountContext>
  );
}
