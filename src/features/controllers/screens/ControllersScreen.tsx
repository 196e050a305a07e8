import { FlashList } from '@shopify/flash-list';
import { Pressable } from 'react-native';

import { ProjectScreen } from '@/features/projects';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import { Badge, QueryBoundary, Text } from '@/shared/ui';

import { getInstallStatusBadge } from '../components/installStatusBadges';
import { useControllerProgress } from '../hooks/useControllerProgress';

export function ControllersScreen({ navigation }: ProjectScreenProps<'Controllers'>) {
  return (
    <ProjectScreen title="Controllers">
      <QueryBoundary query={useControllerProgress()}>
        {controllers => (
          <FlashList
            data={controllers}
            renderItem={({ item }) => (
              <Pressable
                role="button"
                className="min-h-14 flex-row items-center justify-between"
                onPress={() => navigation.navigate('PointCheckout', { controllerId: item.id })}
              >
                <Text variant="strong">{item.name}</Text>
                <Badge {...getInstallStatusBadge(item)} />
              </Pressable>
            )}
          />
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}
