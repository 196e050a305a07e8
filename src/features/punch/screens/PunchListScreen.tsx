import { FlashList } from '@shopify/flash-list';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { ProjectScreen } from '@/features/projects';
import { useHardwareBack } from '@/shared/navigation/useHardwareBack';
import {
  Banner,
  Button,
  Card,
  IconButton,
  mergeClasses,
  QueryBoundary,
  StateMessage,
  useIsWide,
} from '@/shared/ui';

import { BulkActionBar } from '../components/BulkActionBar';
import { PunchDetailCard } from '../components/PunchDetailCard';
import { PunchFormSheet } from '../components/PunchFormSheet';
import { PunchRow, PunchRowSeparator } from '../components/PunchRow';
import { PunchToolbar } from '../components/PunchToolbar';
import { EMPTY_FILTER } from '../domain/punchFilter';
import { usePunchListScreen } from '../hooks/usePunchListScreen';

interface ModelProps {
  model: ReturnType<typeof usePunchListScreen>;
}

function HeaderActions({ model }: ModelProps) {
  const ActionButton = useIsWide() ? Button : IconButton;
  if (model.selection.selectedIds) {
    return <Button label="Cancel" variant="secondary" onPress={model.selection.stop} />;
  }
  return (
    <>
      {model.canSelect && (
        <ActionButton
          label="Select"
          icon={ListChecks}
          variant="secondary"
          onPress={model.selection.start}
        />
      )}
      {model.canCreate && (
        <ActionButton
          label="New item"
          icon={Plus}
          variant="primary"
          onPress={() => model.setFormTarget({})}
        />
      )}
    </>
  );
}

function EmptyPunchList({ model }: ModelProps) {
  return (
    <StateMessage
      icon={ClipboardCheck}
      title="No punch items"
      message="Failed points and checklist problems appear here, with any other defect that the field team raises."
    >
      {model.canCreate && (
        <Button label="Raise an item" icon={Plus} onPress={() => model.setFormTarget({})} />
      )}
    </StateMessage>
  );
}

function PunchPanes({ model }: ModelProps) {
  const { selection, visibleItems, activeId } = model;
  if (visibleItems.length === 0) {
    return (
      <StateMessage
        icon={SearchX}
        tone="neutral"
        title="No items match"
        message="Try another search, or clear the filters."
      >
        <Button
          label="Clear filters"
          variant="secondary"
          onPress={() => model.changeFilter(EMPTY_FILTER)}
        />
      </StateMessage>
    );
  }
  return (
    <View className="flex-1 flex-row gap-4">
      <Card
        role="region"
        aria-label="Punch items"
        className={mergeClasses(
          'overflow-hidden p-0',
          model.hasTwoPanes ? 'w-2/5 max-w-md' : 'flex-1',
        )}
      >
        <FlashList
          data={visibleItems}
          keyExtractor={item => item.id}
          renderItem={({ item }) => (
            <PunchRow
              item={item}
              isActive={item.id === activeId}
              isChecked={selection.selectedIds?.has(item.id)}
              onPress={model.pressItem}
            />
          )}
          ItemSeparatorComponent={PunchRowSeparator}
          contentContainerStyle={{ padding: 8 }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          // Without this, a new first item would be inserted above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
        />
        {selection.selectedIds && (
          <BulkActionBar selection={selection} canReassign={model.canReassign} />
        )}
      </Card>
      {activeId !== null && <PunchDetailCard punchItemId={activeId} />}
    </View>
  );
}

export function PunchListScreen() {
  const model = usePunchListScreen();
  const { unfinishedDraft, formTarget } = model;
  useHardwareBack(model.selection.selectedIds !== null, model.selection.stop);
  return (
    <ProjectScreen
      title="Punch list"
      subtitle={model.subtitle}
      actions={<HeaderActions model={model} />}
    >
      {unfinishedDraft && (
        <Banner
          tone="primary"
          icon={FilePen}
          title="Unfinished item"
          message={unfinishedDraft.fields.title || 'No title yet'}
        >
          <Button
            label="Continue"
            variant="secondary"
            onPress={() => model.setFormTarget({ punchItemId: unfinishedDraft.punchItemId })}
          />
        </Banner>
      )}
      <QueryBoundary query={model.query}>
        {items =>
          items.length === 0 ? (
            <EmptyPunchList model={model} />
          ) : (
            <>
              <PunchToolbar
                filter={model.filter}
                onFilterChange={model.changeFilter}
                sortOrder={model.sortOrder}
                onSortOrderChange={model.setSortOrder}
                matchCount={model.visibleItems.length}
              />
              <PunchPanes model={model} />
            </>
          )
        }
      </QueryBoundary>
      {formTarget && (
        <PunchFormSheet
          {...formTarget}
          onSaved={model.showCreatedItem}
          onClose={() => model.setFormTarget(null)}
        />
      )}
    </ProjectScreen>
  );
}
