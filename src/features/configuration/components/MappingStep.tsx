import { useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Card,
  FormScrollView,
  mergeClasses,
  type Option,
  Select,
  Text,
  useIsWide,
} from '@/shared/ui';

import {
  assignColumn,
  type Column,
  type ColumnMapping,
  COLUMNS,
  CONTROLLER_COLUMN_NAMES,
  describeMissingColumns,
  findColumnAt,
  POINT_COLUMN_NAMES,
} from '../domain/columns';
import { listSampleValues, type TableLayout } from '../domain/layout';
import { StepFooter } from './StepFooter';

const COLUMN_OPTIONS: Option<Column | null>[] = [
  { value: null, label: 'Don’t import' },
  ...[...POINT_COLUMN_NAMES, ...CONTROLLER_COLUMN_NAMES].map(value => ({
    value,
    label: COLUMNS[value].label,
  })),
];

interface MappingStepProps {
  layout: TableLayout;
  onSave: (mapping: ColumnMapping) => void;
}

export function MappingStep({ layout, onSave }: MappingStepProps) {
  const isWide = useIsWide();
  const [mapping, setMapping] = useState(layout.mapping);
  const missingColumnsMessage = describeMissingColumns(mapping);
  const fileColumns = layout.header
    .map((header, index) => ({
      index,
      header: header.trim(),
      samples: listSampleValues(layout, index),
    }))
    .filter(({ header, samples }) => header !== '' || samples.length > 0);

  return (
    <>
      <Card className="flex-1 overflow-hidden p-0">
        <FormScrollView contentContainerClassName="p-5">
          <Text variant="heading">Match the columns</Text>
          <Text variant="caption" className="pb-4">
            {`Say what each column of ${layout.table.name} holds. Ringout remembers this for the next file like it.`}
          </Text>
          <View className="-m-2 flex-row flex-wrap">
            {fileColumns.map(({ index, header, samples }) => (
              <View
                key={index}
                className={mergeClasses('gap-1.5 p-2 pb-4', isWide ? 'w-1/2' : 'w-full')}
              >
                <Select
                  label={header || `Column ${index + 1}`}
                  options={COLUMN_OPTIONS}
                  value={findColumnAt(mapping, index)}
                  onChange={column => setMapping(assignColumn(mapping, index, column))}
                />
                <Text variant="mono" tone="muted" numberOfLines={1} className="text-xs">
                  {samples.join(' · ') || 'No values'}
                </Text>
              </View>
            ))}
          </View>
        </FormScrollView>
      </Card>
      <StepFooter message={missingColumnsMessage ?? 'Ready to check the rows.'}>
        <Button
          label="Continue"
          size="large"
          className="flex-1"
          isDisabled={missingColumnsMessage !== null}
          onPress={() => onSave(mapping)}
        />
      </StepFooter>
    </>
  );
}
