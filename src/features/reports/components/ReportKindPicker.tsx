import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';

import { Icon, mergeClasses, Text } from '@/shared/ui';

import { isDeviceReportKind, REPORT_TITLES, type ReportKind } from '../domain/reportKinds';
import { REPORT_KIND_APPEARANCE, REPORT_KIND_ORDER } from './reportKindAppearance';

interface ReportKindPickerProps {
  value: ReportKind;
  onChange: (kind: ReportKind) => void;
  isOffline: boolean;
}

export function ReportKindPicker({ value, onChange, isOffline }: ReportKindPickerProps) {
  return (
    <View role="radiogroup" aria-label="Kind of report" className="gap-2">
      {REPORT_KIND_ORDER.map(kind => {
        const { icon, description } = REPORT_KIND_APPEARANCE[kind];
        const isSelected = kind === value;
        const needsConnection = isOffline && !isDeviceReportKind(kind);
        return (
          <Pressable
            key={kind}
            role="radio"
            aria-label={REPORT_TITLES[kind]}
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            className={mergeClasses(
              'min-h-16 flex-row items-center gap-3 rounded-xl border px-3 py-2 active:opacity-70',
              isSelected ? 'border-primary bg-accent' : 'border-border',
            )}
          >
            <Icon
              icon={icon}
              color={isSelected ? 'accent-foreground' : 'muted-foreground'}
              size={22}
            />
            <View className="flex-1">
              <Text variant="strong">{REPORT_TITLES[kind]}</Text>
              <Text
                variant="caption"
                className={mergeClasses(isSelected && 'text-accent-foreground')}
              >
                {needsConnection ? 'Needs a connection' : description}
              </Text>
            </View>
            {isSelected && <Icon icon={CircleCheck} color="accent-foreground" />}
          </Pressable>
        );
      })}
    </View>
  );
}
