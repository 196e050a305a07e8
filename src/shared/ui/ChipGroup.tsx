import { Pressable, View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few pills, which wrap. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 justify-center active:opacity-70"
          >
            <View
              className={mergeClasses(
                'min-w-12 items-center rounded-full border px-4 py-2',
                isSelected ? 'border-primary-solid bg-primary-solid' : 'border-border bg-card',
              )}
            >
              <Text
                className={mergeClasses(
                  'font-semibold text-[13px] leading-5',
                  isSelected && 'text-solid-foreground',
                )}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
