import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { formatNumber } from '@/shared/domain/text';
import { Badge, mergeClasses, Text, type Tone, TONES } from '@/shared/ui';

import type { RowError } from '../domain/configuration';
import type { PlannedStatus } from '../domain/planImport';
import { describeItem, type PlannedItem } from '../domain/previewRows';
import type { ImportPreview } from '../hooks/useImportPreview';

type TabName = PlannedStatus | 'ignored' | 'errors';

interface Tab {
  name: TabName;
  label: string;
  tone: Tone;
  count: number;
  items: (PlannedItem | RowError)[];
  /** Shown in place of an empty list. */
  note: string;
}

function buildTabs({ plan: { errors, ignoredCount }, groups }: ImportPreview): Tab[] {
  const getGroup = (name: PlannedStatus) => ({
    name,
    label: name,
    items: groups[name].items,
    count: groups[name].items.length,
  });
  return [
    { ...getGroup('new'), tone: 'success', note: 'This import adds no controllers or points.' },
    {
      ...getGroup('changed'),
      tone: 'primary',
      note: 'Nothing that is already in the project changes.',
    },
    {
      ...getGroup('unchanged'),
      tone: 'neutral',
      note: 'No row is already in the project as it stands.',
    },
    {
      name: 'ignored',
      label: 'ignored',
      tone: 'neutral',
      count: ignoredCount,
      items: [],
      note: 'Schedules, loops, trend logs and other objects that are not points are left out. With “Physical I/O only”, so are values.',
    },
    {
      name: 'errors',
      label: errors.length === 1 ? 'error' : 'errors',
      tone: 'destructive',
      count: errors.length,
      items: errors,
      note: 'Every row is valid.',
    },
  ];
}

function CountTab({
  tab,
  isSelected,
  onPress,
}: {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}) {
  const count = formatNumber(tab.count);
  const { surfaceClass, textClass } = TONES[tab.count > 0 ? tab.tone : 'neutral'];
  return (
    <Pressable
      role="tab"
      aria-label={`${count} ${tab.label}`}
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'min-w-24 grow rounded-xl border-2 px-2.5 py-1.5 active:opacity-70',
        surfaceClass,
        isSelected ? 'border-primary' : 'border-transparent',
      )}
    >
      <Text className={mergeClasses('font-bold text-xl', textClass)}>{count}</Text>
      <Text className={mergeClasses('font-medium text-[13px] capitalize', textClass)}>
        {tab.label}
      </Text>
    </Pressable>
  );
}

function ErrorRow({ error }: { error: RowError }) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 border-t border-border px-5 py-2.5">
      <Badge label={`Row ${error.row}`} tone="destructive" />
      <View className="flex-1">
        <Text className="text-[15px]">{error.message}</Text>
        <Text variant="caption" numberOfLines={1}>{`Skipped · ${error.tableName}`}</Text>
      </View>
    </View>
  );
}

function RecordRow({ item }: { item: PlannedItem }) {
  const { identifier, name, details } = describeItem(item);
  return (
    <View className="min-h-14 flex-row items-center gap-3 border-t border-border px-5 py-2.5">
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={3}>
          {details}
        </Text>
      </View>
      <Text variant="mono" tone="muted">
        {identifier}
      </Text>
    </View>
  );
}

/** The counts of a plan as tabs, above the rows of the selected one. */
export function PreviewList({ preview, header }: { preview: ImportPreview; header: ReactNode }) {
  const tabs = buildTabs(preview);
  const [selectedName, setSelectedName] = useState<TabName>(() =>
    preview.plan.errors.length > 0 ? 'errors' : (tabs.find(tab => tab.count > 0)?.name ?? 'new'),
  );
  const selectedTab = tabs.find(tab => tab.name === selectedName);

  return (
    <FlashList
      data={selectedTab?.items}
      maintainVisibleContentPosition={{ disabled: true }}
      getItemType={item => ('message' in item ? 'error' : 'record')}
      renderItem={({ item }) =>
        'message' in item ? <ErrorRow error={item} /> : <RecordRow item={item} />
      }
      ListHeaderComponent={
        <View className="gap-3 p-5">
          {header}
          <View role="tablist" className="flex-row flex-wrap gap-2">
            {tabs.map(tab => (
              <CountTab
                key={tab.name}
                tab={tab}
                isSelected={tab === selectedTab}
                onPress={() => setSelectedName(tab.name)}
              />
            ))}
          </View>
        </View>
      }
      ListEmptyComponent={
        <Text tone="muted" className="border-t border-border p-8 text-center">
          {selectedTab?.note}
        </Text>
      }
    />
  );
}
