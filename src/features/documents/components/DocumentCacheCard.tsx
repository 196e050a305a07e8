import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { formatByteCount, formatCount, joinDetails } from '@/shared/domain/text';
import { useAction } from '@/shared/react/useAction';
import {
  Button,
  Card,
  ConfirmSheet,
  ErrorBanner,
  IconButton,
  QueryBoundary,
  Text,
} from '@/shared/ui';

import type { DocumentWithCopy } from '../domain/documents';
import { useDocumentCache } from '../hooks/useDocuments';
import { DOCUMENT_TABLES, listCopiedDocuments } from '../infrastructure/documentRepository';

/** Lists the documents on this device, from every project, and removes them. */
export function DocumentCacheCard() {
  const query = useDatabaseQuery({
    queryKey: ['documents', 'copies'],
    tables: DOCUMENT_TABLES,
    read: listCopiedDocuments,
  });
  return (
    <Card className="gap-3">
      <Text variant="heading">Offline documents</Text>
      <QueryBoundary query={query}>
        {documents =>
          documents.length > 0 ? (
            <CopyList documents={documents} />
          ) : (
            <Text variant="caption">
              None on this device. Save a manual from a project’s Documents tab to read and search
              it without a connection.
            </Text>
          )
        }
      </QueryBoundary>
    </Card>
  );
}

function describeCopy({ copy, byteCount }: DocumentWithCopy): string {
  if (!copy?.hasFile) {
    return 'Waiting to download';
  }
  return joinDetails(
    copy.isMarked ? 'Saved offline' : 'Recently opened',
    formatByteCount(byteCount),
  );
}

function CopyList({ documents }: { documents: DocumentWithCopy[] }) {
  const cache = useDocumentCache();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAction(
    (removedDocuments: DocumentWithCopy[]) =>
      Promise.all(removedDocuments.map(({ id }) => cache.removeCopy(id))),
    () => setIsConfirming(false),
  );
  const totalByteCount = documents.reduce(
    (total, { copy, byteCount }) => total + (copy?.hasFile ? byteCount : 0),
    0,
  );

  return (
    <>
      <Text variant="caption" className="-mt-3">
        {joinDetails(formatCount(documents.length, 'document'), formatByteCount(totalByteCount))}
      </Text>
      {documents.map(document => (
        <View key={document.id} className="flex-row items-center gap-3 border-t border-border pt-3">
          <View className="flex-1">
            <Text variant="strong" numberOfLines={2}>
              {document.title}
            </Text>
            <Text variant="caption">{describeCopy(document)}</Text>
          </View>
          <IconButton
            label={`Remove download of ${document.title}`}
            icon={Trash}
            onPress={() => removal.run([document])}
          />
        </View>
      ))}
      <ErrorBanner message={removal.errorMessage} />
      <Button
        label="Remove all downloads"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Remove all downloads?"
          message="The documents stay in their projects. You will need a connection to open them again."
          confirmLabel="Remove all"
          isDestructive
          isPending={removal.isPending}
          errorMessage={removal.errorMessage}
          onConfirm={() => removal.run(documents)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
