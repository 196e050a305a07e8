import { ScrollView } from 'react-native';

import { useRootNavigation } from '@/shared/navigation/routes';
import { Screen, ScreenBody, ScreenHeader } from '@/shared/ui';

export function SettingsScreen() {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={navigation.goBack} />
      <ScreenBody>
        <ScrollView />
      </ScreenBody>
    </Screen>
  );
}
