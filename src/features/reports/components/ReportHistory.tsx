import { FlashList } from '@shopify/flash-list';
import FileCheck from 'lucide-react-native/icons/file-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import {
  Button,
  Card,
  ErrorBanner,
  QueryBoundary,
  SearchField,
  Select,
  StateMessage,
  Text,
  useIsWide,
} from '@/shared/ui';

import type { ReportHistoryModel } from '../hooks/useReportHistory';
import { REPORT_KIND_APPEARANCE, REPORT_KIND_ORDER } from './reportKindAppearance';
import { ReportRow } from './ReportRow';

const KIND_OPTIONS = [
  { value: null, label: 'All kinds' },
  ...REPORT_KIND_ORDER.map(kind => ({
    value: kind,
    label: REPORT_KIND_APPEARANCE[kind].shortLabel,
  })),
];

interface ReportHistoryProps {
  history: ReportHistoryModel;
  /** Absent when the form is already on the screen. */
  onCreate?: () => void;
}

export function ReportHistory({ history, onCreate }: ReportHistoryProps) {
  const isWide = useIsWide();
  return (
    <Card className={isWide ? 'flex-1 gap-3 pb-0' : 'flex-1 gap-3 p-3 pb-0'}>
      <QueryBoundary query={history.query}>
        {entries =>
          entries.length === 0 ? (
            <StateMessage
              icon={FileCheck}
              title="No reports yet"
              message="A report appears here when a controller is approved or its last point passes. You can also generate one at any time."
            >
              {onCreate && <Button label="Generate a report" onPress={onCreate} />}
            </StateMessage>
          ) : (
            <>
              {isWide && <Text variant="heading">History</Text>}
              <View className="flex-row flex-wrap gap-2">
                <SearchField
                  label="Search reports"
                  placeholder="Search"
                  value={history.searchText}
                  onChange={history.setSearchText}
                  className="grow-[3] basis-40"
                />
                <Select
                  variant="filter"
                  label="Kind"
                  options={KIND_OPTIONS}
                  value={history.kind}
                  onChange={history.setKind}
                />
              </View>
              <ErrorBanner message={history.errorMessage} />
              <FilteredReports history={history} />
            </>
          )
        }
      </QueryBoundary>
    </Card>
  );
}

function FilteredReports({ history }: { history: ReportHistoryModel }) {
  if (history.visibleEntries.length === 0) {
    return (
      <StateMessage
        icon={SearchX}
        tone="neutral"
        title="No matching reports"
        message="Try another controller, person or kind."
      >
        <Button label="Clear filters" variant="secondary" onPress={history.clearFilters} />
      </StateMessage>
    );
  }
  return (
    <FlashList
      data={history.visibleEntries}
      keyExtractor={entry => entry.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A new report must push the list down and be seen.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <ReportRow
          entry={item}
          isBusy={item.id === history.busyReportId}
          onOpen={history.openReport}
          onShare={history.shareReport}
          onRetry={history.retryReport}
        />
      )}
    />
  );
}
