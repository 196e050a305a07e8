import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import { ScrollView, View } from 'react-native';

import { Banner, Button, Card, ErrorBanner, Logo, Screen, Text } from '@/shared/ui';

import { useSignInScreen } from '../hooks/useSignInScreen';

export function SignInScreen() {
  const { isExpired, isOffline, isSigningIn, errorMessage, signIn } = useSignInScreen();

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-8 p-6">
        <View className="items-center gap-3">
          <Logo size={72} />
          <Text className="font-bold text-4xl">Ringout</Text>
          <Text tone="muted" className="text-center">
            Prove every point. Hand over with confidence.
          </Text>
        </View>
        <Card className="w-full max-w-md gap-4 p-6">
          <View className="gap-1">
            <Text variant="heading">
              {isExpired || isOffline ? 'Connect to sign in' : 'Welcome'}
            </Text>
            <Text tone="muted">
              {isExpired
                ? 'Your session has ended. Your unsent work is safe on this device and syncs when you sign in again.'
                : 'Sign in once with a connection, then work offline for up to 14 days.'}
            </Text>
          </View>
          {isOffline ? (
            <Banner
              tone="warning"
              icon={CloudOff}
              message="This device is offline. Join a network with internet access."
            />
          ) : (
            <ErrorBanner message={errorMessage} />
          )}
          <Button
            label="Sign in"
            icon={LogIn}
            size="large"
            isLoading={isSigningIn}
            onPress={signIn}
          />
        </Card>
        <Text variant="caption" className="text-center">
          No account yet? Ask your lead to invite you.
        </Text>
      </ScrollView>
    </Screen>
  );
}
