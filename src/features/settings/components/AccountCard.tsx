import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { View } from 'react-native';

import { useAccount, useSessionManager } from '@/features/auth';
import { useIsOffline, useUnsentCounts } from '@/features/sync';
import { formatCount } from '@/shared/domain/text';
import { useAction } from '@/shared/react/useAction';
import { Avatar, Button, Card, ConfirmSheet, ErrorBanner, Text } from '@/shared/ui';

export function AccountCard() {
  const { displayName, email } = useAccount();
  const sessionManager = useSessionManager();
  const counts = useUnsentCounts();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAction(() => sessionManager.signOut());
  const unsentCount = counts ? counts.pendingCount + counts.failedCount : 0;

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} />
        <View className="flex-1">
          <Text variant="heading">{displayName}</Text>
          <Text variant="caption">{email}</Text>
        </View>
      </View>
      <ErrorBanner message={signOut.errorMessage} />
      <Button
        label="Sign out"
        icon={LogOut}
        variant="secondary"
        isDisabled={!counts}
        onPress={unsentCount > 0 || isOffline ? () => setIsConfirming(true) : signOut.run}
      />
      {isConfirming && (
        <ConfirmSheet
          title={
            unsentCount > 0
              ? `Sign out with ${formatCount(unsentCount, 'pending change')}?`
              : 'Sign out while offline?'
          }
          message={
            unsentCount > 0
              ? `Your team won’t see this work until ${email} signs in on this device again. It stays saved here.`
              : 'You will need a connection to sign in again.'
          }
          confirmLabel="Sign out anyway"
          isDestructive
          isPending={signOut.isPending}
          errorMessage={signOut.errorMessage}
          onConfirm={signOut.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
