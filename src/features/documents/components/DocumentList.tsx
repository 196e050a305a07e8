import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';

import { formatCount } from '@/shared/domain/text';
import { useProjectTabNavigation } from '@/shared/navigation/routes';
import { Button, StateMessage, Text } from '@/shared/ui';

import {
  UPLOAD_LIMITS_TEXT,
  type DocumentLocation,
  type DocumentWithCopy,
} from '../domain/documents';
import type { PageMatch } from '../domain/textSearch';
import type { DocumentsScreenModel } from '../hooks/useDocumentsScreen';
import { DocumentRow } from './DocumentRow';
import { PageMatchRow } from './PageMatchRow';

type ListItem =
  | { type: 'document'; key: string; document: DocumentWithCopy }
  | { type: 'heading'; key: string }
  | { type: 'page'; key: string; match: PageMatch };

interface DocumentListProps {
  model: DocumentsScreenModel;
  selectedId: string | undefined;
  onOpen: (location: DocumentLocation) => void;
  onManage: (document: DocumentWithCopy) => void;
}

function buildItems({ titleMatches, pageMatches = [] }: DocumentsScreenModel): ListItem[] {
  const documentItems = titleMatches.map((document): ListItem => ({
    type: 'document',
    key: document.id,
    document,
  }));
  const pageItems = pageMatches.map((match): ListItem => ({
    type: 'page',
    key: `${match.documentId}#${match.page}`,
    match,
  }));
  return pageItems.length > 0
    ? [...documentItems, { type: 'heading', key: 'pages' }, ...pageItems]
    : documentItems;
}

function describeSearchScope(searchableCount: number): string {
  return searchableCount === 0
    ? 'Save a document offline to search inside it.'
    : `Searched all titles, and inside ${formatCount(searchableCount, 'document')} saved offline.`;
}

export function DocumentList({ model, selectedId, onOpen, onManage }: DocumentListProps) {
  const tabNavigation = useProjectTabNavigation();
  const items = buildItems(model);
  const searchScope = describeSearchScope(model.searchableCount);
  const listHint = model.canManage
    ? UPLOAD_LIMITS_TEXT
    : 'Save a document offline to read and search it without a connection.';

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'document':
        return (
          <DocumentRow
            document={item.document}
            isSelected={item.document.id === selectedId}
            onOpen={() => onOpen({ documentId: item.document.id, page: 1 })}
            onToggleOffline={model.offlineToggle.run}
            onManage={model.canManage ? () => onManage(item.document) : undefined}
          />
        );
      case 'heading':
        return (
          <Text variant="overline" className="px-1 pb-2 pt-1">
            Inside documents
          </Text>
        );
      case 'page':
        return (
          <PageMatchRow
            match={item.match}
            onOpen={() => onOpen({ documentId: item.match.documentId, page: item.match.page })}
          />
        );
    }
  }

  if (items.length === 0 && model.pageMatches !== undefined) {
    return (
      <StateMessage icon={SearchX} tone="neutral" title="No matches" message={searchScope}>
        <Button
          label="Show all documents"
          variant="secondary"
          onPress={() => model.setSearchText('')}
        />
        {!model.isOffline && (
          <Button
            label="Ask the assistant"
            onPress={() => tabNavigation.navigate('AssistantTab')}
          />
        )}
      </StateMessage>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        <Text variant="caption" className="px-4 py-2 text-center">
          {model.searchText.trim() === '' ? listHint : searchScope}
        </Text>
      }
    />
  );
}
