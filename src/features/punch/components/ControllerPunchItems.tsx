import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { useProject } from '@/features/projects';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { formatCount } from '@/shared/domain/text';
import { useProjectNavigation } from '@/shared/navigation/routes';
import { Button, Card, QueryBoundary, Text } from '@/shared/ui';

import { sortPunchItems } from '../domain/punchFilter';
import { punchKeys } from '../hooks/punchKeys';
import { listControllerPunchItems, PUNCH_SUMMARY_TABLES } from '../infrastructure/punchQueries';
import { PunchFormSheet } from './PunchFormSheet';
import { PunchRow, PunchRowSeparator } from './PunchRow';

const PAGE_SIZE = 5;

export function ControllerPunchItems({ controllerId }: { controllerId: string }) {
  const navigation = useProjectNavigation();
  const { can } = useProject();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const query = useDatabaseQuery({
    queryKey: punchKeys.controllerList(controllerId),
    tables: PUNCH_SUMMARY_TABLES,
    read: async reader =>
      sortPunchItems(await listControllerPunchItems(reader, controllerId), 'urgency'),
  });

  return (
    <Card className="p-2">
      <View className="min-h-14 flex-row items-center justify-between pl-3">
        <Text variant="heading" className="shrink">
          Punch items
        </Text>
        {can('editPunchItem') && (
          <Button
            label="New item"
            icon={Plus}
            variant="plain"
            onPress={() => setIsFormOpen(true)}
          />
        )}
      </View>
      <QueryBoundary query={query}>
        {items => (
          <>
            {items.length === 0 && (
              <Text variant="caption" className="px-3 pb-3">
                None for this controller. Failed points and checklist problems appear here.
              </Text>
            )}
            {items.slice(0, visibleCount).map((item, index) => (
              <Fragment key={item.id}>
                {index > 0 && <PunchRowSeparator />}
                <PunchRow
                  item={item}
                  onPress={punchItemId => navigation.navigate('PunchItem', { punchItemId })}
                />
              </Fragment>
            ))}
            {items.length > visibleCount && (
              <Button
                label={`Show ${formatCount(Math.min(items.length - visibleCount, PAGE_SIZE), 'more item')}`}
                variant="plain"
                onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
              />
            )}
          </>
        )}
      </QueryBoundary>
      {isFormOpen && (
        <PunchFormSheet prefill={{ controllerId }} onClose={() => setIsFormOpen(false)} />
      )}
    </Card>
  );
}
