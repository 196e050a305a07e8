import { useState } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { matchesSearch } from '@/shared/domain/text';

import type { Option } from './ChipGroup';
import { mergeClasses } from './mergeClasses';
import { OptionRow } from './OptionRow';
import { SheetFrame, SheetHeader } from './SheetFrame';
import { Text } from './Text';
import { SearchField } from './TextField';

export const MAX_UNSEARCHED_OPTION_COUNT = 12;

export interface OptionListProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

/** A Select's options in a sheet, with a search field if there are many. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChoose,
  onClose,
}: OptionListProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  return (
    <SheetFrame label={label} onRequestClose={onClose}>
      <SheetHeader title={label} onClose={onClose} />
      {isSearchable && (
        <SearchField
          label="Search"
          className="mx-6 mt-1"
          value={searchText}
          onChange={setSearchText}
        />
      )}
      {/* A fixed height keeps the search field in place while the matches change. */}
      <View className={mergeClasses('shrink px-2 pb-4 pt-2', isSearchable && 'h-[480px]')}>
        <FlatList
          role="radiogroup"
          aria-label={`${label} options`}
          data={options.filter(option => matchesSearch(searchText, option.label))}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={MAX_UNSEARCHED_OPTION_COUNT}
          renderItem={({ item }) => (
            <Pressable
              role="radio"
              aria-checked={item.value === value}
              onPress={() => onChoose(item.value)}
              className={mergeClasses(
                'rounded-xl active:opacity-70',
                item.value === value && 'bg-accent',
              )}
            >
              <OptionRow label={item.label} isSelected={item.value === value} />
            </Pressable>
          )}
          ListEmptyComponent={
            <Text tone="muted" className="p-4 text-center">
              Nothing matches. Try fewer letters.
            </Text>
          }
        />
      </View>
    </SheetFrame>
  );
}
