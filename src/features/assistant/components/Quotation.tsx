import { View } from 'react-native';

import { Text } from '@/shared/ui';

import { parseQuotation, type QuotationLine } from '../domain/quotation';

/** A row with more cells than this would squeeze its columns, so it is shown as running text. */
const MAX_COLUMN_COUNT = 4;

export function Quotation({ text }: { text: string }) {
  return (
    <View className="gap-1.5 border-l-4 border-primary pl-3">
      {parseQuotation(text).map((line, index) => (
        <QuotedLine key={index} line={line} />
      ))}
    </View>
  );
}

function QuotedLine({ line }: { line: QuotationLine }) {
  if (line.type === 'omission') {
    return (
      <Text variant="caption" aria-label="Text omitted" className="leading-3">
        …
      </Text>
    );
  }
  if (line.type === 'text') {
    return <Text selectable>{line.text}</Text>;
  }
  return (
    <View className="flex-row gap-3 rounded-lg bg-muted px-3 py-2">
      {(line.cells.length > MAX_COLUMN_COUNT ? [line.cells.join('  ·  ')] : line.cells).map(
        (cell, index) => (
          <Text
            key={index}
            selectable
            className={index === 0 ? 'flex-[2] font-medium text-[15px]' : 'flex-[3] text-[15px]'}
          >
            {cell}
          </Text>
        ),
      )}
    </View>
  );
}
