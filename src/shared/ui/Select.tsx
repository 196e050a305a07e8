import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState } from 'react';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Option } from './ChipGroup';
import { Icon } from './Icon';
import { mergeClasses } from './mergeClasses';
import { MAX_MENU_HEIGHT, OptionMenu } from './OptionMenu';
import { MAX_UNSEARCHED_OPTION_COUNT, OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A filter is a pill, highlighted unless its first option ("All floors") is chosen. */
  variant?: 'field' | 'filter';
}

/** Opens a menu where a wide window has room under it for a short list, and otherwise a sheet. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'field',
}: SelectProps<Value>) {
  const isWide = useIsWide();
  const safeBottom = useWindowDimensions().height - useSafeAreaInsets().bottom;
  const button = useRef<View>(null);
  const [presentation, setPresentation] = useState<'menu' | 'sheet' | null>(null);
  const selectedIndex = options.findIndex(option => option.value === value);
  const valueText = options[selectedIndex]?.label ?? 'Choose';
  const isFilter = variant === 'filter';
  const isHighlighted = isFilter && selectedIndex > 0;
  const OptionList = presentation === 'menu' ? OptionMenu : OptionSheet;

  function openOptions(): void {
    Keyboard.dismiss();
    if (!isWide || options.length > MAX_UNSEARCHED_OPTION_COUNT) {
      setPresentation('sheet');
      return;
    }
    button.current?.measureInWindow((_left, top, _width, height) =>
      setPresentation(top + height + MAX_MENU_HEIGHT < safeBottom ? 'menu' : 'sheet'),
    );
  }

  return (
    <View className={isFilter ? 'min-w-32 max-w-[220px] shrink grow' : 'gap-1.5'}>
      {!isFilter && <Text variant="label">{label}</Text>}
      <View>
        <Pressable
          ref={button}
          role="combobox"
          aria-label={label}
          aria-valuetext={valueText}
          aria-expanded={presentation !== null}
          onPress={openOptions}
          // VoiceOver reads the library's whole menu as one element, so it gets the sheet.
          onAccessibilityTap={() => setPresentation('sheet')}
          className={mergeClasses(
            'min-h-12 flex-row items-center gap-1 border pl-4 pr-3 active:opacity-70',
            isFilter ? 'rounded-full border-border' : 'rounded-xl border-input',
            isHighlighted ? 'bg-accent' : 'bg-card',
          )}
        >
          <Text
            numberOfLines={1}
            tone={selectedIndex < 0 ? 'muted' : undefined}
            className={mergeClasses(
              'shrink grow',
              isFilter && 'font-semibold text-[13px] leading-5',
              isHighlighted && 'text-accent-foreground',
            )}
          >
            {valueText}
          </Text>
          <Icon
            icon={ChevronDown}
            color={isHighlighted ? 'accent-foreground' : 'foreground'}
            size={16}
          />
        </Pressable>
        {presentation !== null && (
          <OptionList
            label={label}
            options={options}
            value={value}
            onChoose={chosenValue => {
              setPresentation(null);
              onChange(chosenValue);
            }}
            onClose={() => setPresentation(null)}
          />
        )}
      </View>
    </View>
  );
}
