import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { useDatabase } from '@/shared/database/DatabaseContext';
import { formatByteCount } from '@/shared/domain/text';
import { useServices } from '@/shared/platform/Services';
import { Card, Panel, Text } from '@/shared/ui';

import { getDatabaseByteCount } from '../infrastructure/settingsRepository';

const REFRESH_INTERVAL_MS = 5000;

export function StorageCard() {
  const { reader } = useDatabase();
  const { fileStore } = useServices();
  const { data } = useQuery({
    queryKey: ['storageUsed'],
    queryFn: () => Promise.all([getDatabaseByteCount(reader), fileStore.getByteCount('')]),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  return (
    <Card className="gap-3">
      <Text variant="heading">Storage used</Text>
      <View className="flex-row gap-3">
        {['Records', 'Photos and PDFs'].map((label, index) => (
          <Panel key={label} className="flex-1 justify-between gap-1">
            <Text variant="overline">{label}</Text>
            <Text className="font-bold text-xl">
              {data ? formatByteCount(data[index] ?? 0) : '—'}
            </Text>
          </Panel>
        ))}
      </View>
    </Card>
  );
}
