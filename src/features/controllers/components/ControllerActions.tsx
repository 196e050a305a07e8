import Cable from 'lucide-react-native/icons/cable';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { View } from 'react-native';

import { useProjectNavigation } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui';

import type { ControllerDetailModel } from '../hooks/useControllerDetail';
import { ActionMenuSheet } from './ActionMenuSheet';

/** Field tools are buttons. Planning and configuration are in the Manage menu. */
export function ControllerActions({ model }: { model: ControllerDetailModel }) {
  const { controller, can, openSheet } = model;
  const navigation = useProjectNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const params = { controllerId: controller.id };

  const menuActions = [
    {
      label: 'Assign',
      description: 'Technician and due date',
      icon: UserRoundPen,
      onPress: () => openSheet('assign'),
    },
    {
      label: 'Edit details',
      description: 'Name, address and location',
      icon: Pencil,
      onPress: () => openSheet('edit'),
    },
    {
      label: 'Edit points',
      description: 'Add, change or delete points',
      icon: Cable,
      onPress: () => navigation.navigate('ControllerPoints', params),
    },
    {
      label: 'Delete controller',
      description: 'For one that was added by mistake',
      icon: Trash2,
      onPress: () => openSheet('delete'),
    },
  ];
  const buttons = [
    {
      label: 'Point checkout',
      icon: ListChecks,
      onPress: () => navigation.navigate('PointCheckout', params),
    },
    can('commandPoint') && {
      label: 'Connect',
      icon: Wifi,
      onPress: () => navigation.navigate('LiveController', params),
    },
    {
      label: 'Audit',
      icon: ScanSearch,
      onPress: () => navigation.navigate('ControllerAudit', params),
    },
    {
      label: 'Ask',
      icon: MessageSquareText,
      onPress: () => navigation.navigate('Assistant', params),
    },
    can('editConfiguration') && {
      label: 'Manage',
      icon: Settings2,
      onPress: () => setIsMenuOpen(true),
    },
  ].filter(button => button !== false);

  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map(button => (
        <Button key={button.label} {...button} variant="secondary" className="grow px-2" />
      ))}
      {isMenuOpen && (
        <ActionMenuSheet
          title={controller.name}
          actions={menuActions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}
