import FileUp from 'lucide-react-native/icons/file-up';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { useProject } from '@/features/projects';
import { useProjectNavigation, useRootNavigation } from '@/shared/navigation/routes';
import { MenuRow, Sheet, type MenuRowProps } from '@/shared/ui';

export function ProjectMenu({ onClose }: { onClose: () => void }) {
  const { project, can } = useProject();
  const navigation = useProjectNavigation();
  const rootNavigation = useRootNavigation();

  const rows: (MenuRowProps | false)[] = [
    can('reviewInstall') && {
      icon: ClipboardCheck,
      label: 'Review installs',
      description: 'Approve or return submitted controllers',
      onPress: () => navigation.navigate('InstallReview'),
    },
    can('editTemplates') && {
      icon: ClipboardList,
      label: 'Checklist templates',
      description: 'What technicians check on each controller',
      onPress: () => navigation.navigate('ChecklistTemplates'),
    },
    {
      icon: FileUp,
      label: can('importConfiguration') ? 'Import and export' : 'Export',
      description: 'Controllers and points, as files',
      onPress: () => navigation.navigate('ImportConfiguration'),
    },
    {
      icon: Users,
      label: 'Team',
      description: 'Members, roles and invitations',
      onPress: () => navigation.navigate('Team'),
    },
    {
      icon: SlidersHorizontal,
      label: 'Project settings',
      description: 'Name, BACnet network and status',
      onPress: () => navigation.navigate('ProjectSettings'),
    },
    {
      icon: Settings,
      label: 'Settings',
      description: 'Sync, appearance and sign-out',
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
