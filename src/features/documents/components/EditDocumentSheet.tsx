import { zodResolver } from '@hookform/resolvers/zod';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSyncEngine } from '@/features/sync';
import { useApi } from '@/shared/api/ApiContext';
import { useDatabase } from '@/shared/database/DatabaseContext';
import type { Document } from '@/shared/database/schema/documents';
import { formatDateTime } from '@/shared/domain/dates';
import { joinDetails } from '@/shared/domain/text';
import { useAction } from '@/shared/react/useAction';
import { Button, ConfirmSheet, FormTextField, Sheet } from '@/shared/ui';

import { deleteDocument, renameDocument, restartIndexing } from '../application/documentActions';
import { describeDocument, documentFormSchema } from '../domain/documents';

export function EditDocumentSheet({
  document,
  onClose,
}: {
  document: Document;
  onClose: () => void;
}) {
  const api = useApi();
  const database = useDatabase();
  const syncEngine = useSyncEngine();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(documentFormSchema),
    defaultValues: { title: document.title },
  });
  const renaming = useAction(
    ({ title }: { title: string }) => renameDocument(database, document, title),
    onClose,
  );
  const deletion = useAction(() => deleteDocument(database, document), onClose);
  const indexing = useAction(async () => {
    await restartIndexing(api, document.id);
    await syncEngine.syncNow();
  }, onClose);

  if (isConfirmingDelete) {
    return (
      <ConfirmSheet
        title="Delete this document?"
        message={`${document.title} is deleted for the whole team, and the assistant stops answering from it.`}
        confirmLabel="Delete document"
        isDestructive
        isPending={deletion.isPending}
        errorMessage={deletion.errorMessage}
        onConfirm={deletion.run}
        onClose={() => setIsConfirmingDelete(false)}
      />
    );
  }
  return (
    <Sheet
      title="Edit document"
      subtitle={joinDetails(
        describeDocument(document),
        `Added ${formatDateTime(document.createdAt)}`,
      )}
      isDirty={formState.isDirty}
      errorMessage={renaming.errorMessage ?? indexing.errorMessage}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Delete"
            icon={Trash}
            variant="destructiveOutline"
            onPress={() => setIsConfirmingDelete(true)}
          />
          <Button
            label="Save"
            className="flex-1"
            isLoading={renaming.isPending}
            onPress={handleSubmit(renaming.run)}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        hint="Include the maker and model, so that the assistant knows which product it covers."
      />
      {(document.indexState === 'indexed' || document.indexFailure === 'interrupted') && (
        <Button
          label="Index again"
          icon={RotateCw}
          variant="secondary"
          isLoading={indexing.isPending}
          onPress={indexing.run}
        />
      )}
    </Sheet>
  );
}
