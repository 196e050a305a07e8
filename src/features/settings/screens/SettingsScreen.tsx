import { ScrollView, View } from 'react-native';

import { DocumentCacheCard } from '@/features/documents';
import { PhotoUploadsCard } from '@/features/photos';
import { useRootNavigation } from '@/shared/navigation/routes';
import { Screen, ScreenBody, ScreenHeader, useIsWide } from '@/shared/ui';

import { AccountCard } from '../components/AccountCard';
import { AppearanceCard } from '../components/AppearanceCard';
import { StorageCard } from '../components/StorageCard';
import { SyncCard } from '../components/SyncCard';

export function SettingsScreen() {
  const navigation = useRootNavigation();
  const hasTwoPanes = useIsWide('twoPanes');
  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={navigation.goBack} />
      <ScreenBody>
        <ScrollView
          contentContainerClassName={hasTwoPanes ? 'flex-row items-start gap-4' : 'gap-4'}
        >
          <View className={hasTwoPanes ? 'flex-1 gap-4' : 'gap-4'}>
            <SyncCard />
            <PhotoUploadsCard />
            <DocumentCacheCard />
          </View>
          <View className={hasTwoPanes ? 'w-[420px] gap-4' : 'gap-4'}>
            <AccountCard />
            <AppearanceCard />
            <StorageCard />
          </View>
        </ScrollView>
      </ScreenBody>
    </Screen>
  );
}
