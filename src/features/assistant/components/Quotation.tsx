import { View } from 'react-native';

import { Text } from '@/shared/ui';

import { parseQuotation, type QuotationLine } from '../domain/quotation';
import { QuotedRow } from './QuotedRow';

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
  return <QuotedRow cells={line.cells} />;
}
