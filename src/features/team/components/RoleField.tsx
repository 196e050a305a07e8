import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';

import type { Role } from '@/shared/database/schema/projects';
import { Icon, mergeClasses, Text } from '@/shared/ui';

import { ROLE_DESCRIPTIONS, ROLE_LABELS, ROLES } from '../domain/roles';

export function RoleField({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  return (
    <View role="radiogroup" aria-label="Role" className="gap-2">
      <Text variant="label">Role</Text>
      {ROLES.map(role => {
        const isSelected = role === value;
        return (
          <Pressable
            key={role}
            role="radio"
            aria-label={ROLE_LABELS[role]}
            accessibilityHint={ROLE_DESCRIPTIONS[role]}
            aria-checked={isSelected}
            onPress={() => onChange(role)}
            className={mergeClasses(
              'flex-row items-center gap-3 rounded-xl border px-4 py-3 active:opacity-70',
              isSelected ? 'border-primary bg-accent' : 'border-border',
            )}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent-foreground' : 'input'}
            />
            <View className="flex-1">
              <Text variant="strong">{ROLE_LABELS[role]}</Text>
              <Text
                variant="caption"
                className={mergeClasses(isSelected && 'text-accent-foreground')}
              >
                {ROLE_DESCRIPTIONS[role]}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
