import { View } from 'react-native';

import { MenuRow, Sheet, type MenuRowProps } from '@/shared/ui';

interface ActionMenuSheetProps {
  title: string;
  actions: MenuRowProps[];
  /** Also called before the chosen action. */
  onClose: () => void;
}

export function ActionMenuSheet({ title, actions, onClose }: ActionMenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(action => (
          <MenuRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
