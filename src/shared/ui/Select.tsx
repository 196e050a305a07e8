import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import type { Option } from './ChipGroup';
import { Icon } from './Icon';
import { Text } from './Text';
import { ThemeScope, useColors } from './theme/theme';

interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** A filter is a pill, highlighted unless its first option ("All floors") is chosen. */
  variant?: 'field' | 'filter';
}

const FILTER_MENU_WIDTH = 220;
// A menu with more options has a search field.
const MAX_UNSEARCHED_OPTION_COUNT = 12;

export function Select<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'field',
}: SelectProps<Value>) {
  const colors = useColors();
  // The library identifies items by a field, which cannot be null.
  const items = useMemo(
    () => options.map((option, index) => ({ ...option, key: String(index) })),
    [options],
  );
  const selectedIndex = options.findIndex(option => option.value === value);
  const isFilter = variant === 'filter';
  const isHighlighted = isFilter && selectedIndex > 0;
  const textColor = isHighlighted ? 'accent-foreground' : 'foreground';
  const textStyle: TextStyle = {
    color: colors[textColor],
    ...(isFilter ? styles.filterText : styles.fieldText),
  };

  return (
    <View
      className={isFilter ? 'min-w-32 flex-1' : 'gap-1.5'}
      style={isFilter && styles.filterContainer}
    >
      {!isFilter && <Text variant="label">{label}</Text>}
      <Dropdown
        accessibilityLabel={label}
        data={items}
        labelField="label"
        valueField="key"
        value={String(selectedIndex)}
        placeholder="Choose"
        onChange={(item: Option<Value>) => onChange(item.value)}
        search={options.length > MAX_UNSEARCHED_OPTION_COUNT}
        searchPlaceholder="Search"
        searchPlaceholderTextColor={colors['muted-foreground']}
        inputSearchStyle={[styles.search, { color: colors.foreground, borderColor: colors.border }]}
        autoScroll={false}
        maxHeight={340}
        activeColor={colors.accent}
        style={[
          isFilter ? styles.filter : styles.field,
          {
            backgroundColor: isHighlighted ? colors.accent : colors.card,
            borderColor: isFilter ? colors.border : colors.input,
          },
        ]}
        containerStyle={[styles.menu, { backgroundColor: colors.card, borderColor: colors.border }]}
        selectedTextStyle={textStyle}
        selectedTextProps={{ numberOfLines: 1 }}
        placeholderStyle={[textStyle, { color: colors['muted-foreground'] }]}
        renderRightIcon={() => <Icon icon={ChevronDown} color={textColor} size={16} />}
        renderItem={(item: Option<Value>, isSelected) => (
          <ThemeScope>
            <View className="min-h-12 flex-row items-center gap-2 px-4 py-2">
              <Text className="flex-1 text-[15px]">{item.label}</Text>
              {isSelected && <Icon icon={Check} color="accent-foreground" size={16} />}
            </View>
          </ThemeScope>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 48, borderRadius: 12, borderWidth: 1, paddingHorizontal: 16 },
  fieldText: { fontFamily: 'Inter-Regular', fontSize: 16 },
  filter: { minHeight: 48, borderRadius: 24, borderWidth: 1, paddingHorizontal: 16 },
  filterContainer: { maxWidth: FILTER_MENU_WIDTH },
  filterText: { fontFamily: 'Inter-SemiBold', fontSize: 13 },
  search: { height: 48, borderRadius: 8, fontFamily: 'Inter-Regular', fontSize: 16 },
  menu: { borderRadius: 12, borderWidth: 1, marginTop: 4, overflow: 'hidden' },
});
