import { useEffect, useRef } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import type { Option } from './ChipGroup';
import { OptionRow } from './OptionRow';
import type { OptionListProps } from './OptionSheet';
import { ThemeScope, useColors } from './theme/theme';

export const MAX_MENU_HEIGHT = 360;

/**
 * A Select's options in a menu under its parent view. It is open while it is mounted. The library's
 * own button is only the menu's hidden anchor: it has no role, and responds on one line of text.
 */
export function OptionMenu<Value>({
  label,
  options,
  value,
  onChoose,
  onClose,
}: OptionListProps<Value>) {
  const colors = useColors();
  const dropdown = useRef<IDropdownRef>(null);
  useEffect(() => dropdown.current?.open(), []);
  // The library adds the status bar's height, which an edge-to-edge window's positions include.
  const anchorOffset = StatusBar.currentHeight ?? 0;

  return (
    <View
      aria-hidden
      className="absolute inset-x-0 opacity-0"
      style={{ top: -anchorOffset, bottom: anchorOffset }}
    >
      <Dropdown
        ref={dropdown}
        accessibilityLabel={label}
        flatListProps={{ accessibilityLabel: `${label} options` }}
        // The library identifies items by a field, which cannot be null.
        data={options.map((option, index) => ({ ...option, key: String(index) }))}
        labelField="label"
        valueField="key"
        value={String(options.findIndex(option => option.value === value))}
        mode="auto"
        dropdownPosition="bottom"
        autoScroll={false}
        maxHeight={MAX_MENU_HEIGHT}
        activeColor={colors.accent}
        style={styles.anchor}
        containerStyle={[styles.menu, { backgroundColor: colors.card, borderColor: colors.input }]}
        renderItem={(item: Option<Value>) => (
          <ThemeScope>
            <OptionRow label={item.label} isSelected={item.value === value} />
          </ThemeScope>
        )}
        onChange={(item: Option<Value>) => onChoose(item.value)}
        onBlur={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { flex: 1 },
  menu: { borderRadius: 12, borderWidth: 1, marginTop: 4, overflow: 'hidden' },
});
