import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { useProject } from '@/features/projects';
import { useRootNavigation } from '@/shared/navigation/routes';
import { MenuRow, Sheet, type MenuRowProps } from '@/shared/ui';

export function ProjectMenu({ onClose }: { onClose: () => void }) {
  const { project } = useProject();
  const rootNavigation = useRootNavigation();

  const rows: (MenuRowProps | false)[] = [
    {
      icon: Settings,
      label: 'Settings',
      description: 'Sync, storage, appearance and sign-out',
      onPress: () => rootNavigation.navigate('Settings'),
    },
  ];

  return (
    <Sheet title={project.name} onClose={onClose}>
      <View>
        {rows.map(
          row =>
            row && (
              <MenuRow
                key={row.label}
                {...row}
                onPress={() => {
                  onClose();
                  row.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}
