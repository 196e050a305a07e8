import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { formatDate, toIsoDate } from '@/shared/domain/calendarDates';
import { useServices } from '@/shared/platform/Services';

import { IconButton } from './Button';
import { ChipGroup } from './ChipGroup';
import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

const SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
];

interface DateFieldProps {
  label: string;
  /** "YYYY-MM-DD", or null for no date. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function DateField({ label, value, onChange }: DateFieldProps) {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value ? formatDate(value) : 'No date';
  const shortcutOptions = SHORTCUTS.map(shortcut => ({
    label: shortcut.label,
    value: toIsoDate(addDays(new Date(), shortcut.dayCount)),
  }));

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function changeAndClose(nextValue: string | null) {
    setIsPickerOpen(false);
    onChange(nextValue);
  }

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View
        className={mergeClasses(
          'flex-row items-center rounded-xl border bg-card',
          isPickerOpen ? 'border-primary' : 'border-input',
        )}
      >
        <Pressable
          role="button"
          aria-label={`${label}: ${valueText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-4 active:opacity-70"
        >
          <Icon icon={Calendar} color="muted-foreground" size={18} />
          <Text className="shrink" tone={value ? undefined : 'muted'}>
            {valueText}
          </Text>
        </Pressable>
        {value !== null && (
          <IconButton
            label={`Clear ${label.toLowerCase()}`}
            icon={X}
            variant="plain"
            onPress={() => changeAndClose(null)}
          />
        )}
      </View>
      <ChipGroup
        label={`${label} shortcuts`}
        options={shortcutOptions}
        value={value}
        onChange={changeAndClose}
      />
      {isPickerOpen && (
        <DatePicker
          value={value ? parseISO(value) : new Date()}
          onChange={date => onChange(toIsoDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
