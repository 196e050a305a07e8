import { useId } from 'react';

import type { Queryable } from '@/shared/database/Database';
import { useDatabase, useDatabaseQuery } from '@/shared/database/DatabaseContext';
import type { Controller } from '@/shared/database/schema/controllers';
import type { Point } from '@/shared/database/schema/points';
import { useAction } from '@/shared/react/useAction';
import { Button, QueryBoundary, Sheet, Text, useShowToast } from '@/shared/ui';

import { deleteController, deletePoint } from '../application/deleteConfiguration';
import {
  listControllerReferences,
  listPointReferences,
  REFERENCE_TABLES,
} from '../infrastructure/referenceRepository';

interface DeleteCallbacks {
  onDeleted: () => void;
  onClose: () => void;
}

interface DeleteSheetProps extends DeleteCallbacks {
  name: string;
  consequence: string;
  listReferences: (reader: Queryable) => Promise<string[]>;
  performDelete: () => Promise<void>;
}

/** Confirms a deletion, or lists the checkout records that prevent it. */
function DeleteSheet({
  name,
  consequence,
  listReferences,
  performDelete,
  onDeleted,
  onClose,
}: DeleteSheetProps) {
  const showToast = useShowToast();
  const query = useDatabaseQuery({
    queryKey: ['references', useId()],
    tables: REFERENCE_TABLES,
    read: listReferences,
  });
  const deletion = useAction(performDelete, () => {
    showToast({ message: `${name} deleted` });
    onDeleted();
  });
  const isBlocked = query.data !== undefined && query.data.length > 0;

  return (
    <Sheet
      title={isBlocked ? `Can’t delete ${name}` : `Delete ${name}?`}
      errorMessage={deletion.errorMessage}
      onClose={onClose}
      footer={
        <>
          <Button label="Keep it" variant="secondary" className="flex-1" onPress={onClose} />
          {!isBlocked && (
            <Button
              label="Yes, delete it"
              variant="destructive"
              className="flex-1"
              isDisabled={query.data === undefined}
              isLoading={deletion.isPending}
              onPress={deletion.run}
            />
          )}
        </>
      }
    >
      <QueryBoundary query={query}>
        {labels => (
          <Text tone="muted">
            {isBlocked
              ? `It has ${labels.join(' and ')}, which the project’s record must keep. You can still edit it, and set unused points to N/A.`
              : consequence}
          </Text>
        )}
      </QueryBoundary>
    </Sheet>
  );
}

export function DeleteControllerSheet({
  controller,
  ...props
}: { controller: Controller } & DeleteCallbacks) {
  const database = useDatabase();
  return (
    <DeleteSheet
      name={controller.name}
      consequence="The controller and its points are removed from the project for everyone. This can’t be undone."
      listReferences={reader => listControllerReferences(reader, controller)}
      performDelete={() => deleteController(database, controller)}
      {...props}
    />
  );
}

export function DeletePointSheet({ point, ...props }: { point: Point } & DeleteCallbacks) {
  const database = useDatabase();
  const protectionWarning = point.isProtected
    ? ' Its object loses its protection, so it can be commanded from Live controller.'
    : '';
  return (
    <DeleteSheet
      name={point.name}
      consequence={`The point is removed from the project for everyone. This can’t be undone.${protectionWarning}`}
      listReferences={reader => listPointReferences(reader, point)}
      performDelete={() => deletePoint(database, point)}
      {...props}
    />
  );
}
