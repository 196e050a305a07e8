import { View } from 'react-native';

import { Text } from '@/shared/ui';

import type { QuotedCell } from '../domain/quotation';

/** A longer cell would take more than three lines of a fixed column on a phone. */
const MAX_FIXED_COLUMN_TEXT_LENGTH = 50;

export function QuotedRow({ cells }: { cells: QuotedCell[] }) {
  const isShortPair =
    cells.length === 2 && cells.every(cell => cell.text.length <= MAX_FIXED_COLUMN_TEXT_LENGTH);
  if (isShortPair) {
    return (
      <View className="flex-row gap-3 rounded-lg bg-muted px-3 py-2">
        {cells.map((cell, index) => (
          <View key={index} className={index === 0 ? 'flex-[2]' : 'flex-[3]'}>
            <CellContent cell={cell} isFirst={index === 0} />
          </View>
        ))}
      </View>
    );
  }
  // Each cell is as wide as its text, and one that does not fit moves to the next line.
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-2 rounded-lg bg-muted px-3 py-2">
      {cells.map((cell, index) => (
        <View key={index} className={index === 0 ? 'w-full' : 'max-w-full'}>
          <CellContent cell={cell} isFirst={index === 0} />
        </View>
      ))}
    </View>
  );
}

function CellContent({ cell, isFirst }: { cell: QuotedCell; isFirst: boolean }) {
  return (
    <>
      {cell.label !== undefined && (
        <Text variant="caption" className="text-xs">
          {cell.label}
        </Text>
      )}
      <Text selectable className={isFirst ? 'font-medium text-[15px]' : 'text-[15px]'}>
        {cell.text}
      </Text>
    </>
  );
}
