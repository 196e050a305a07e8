import { getUserMessage } from '@/shared/domain/UserFacingError';
import { ConfirmSheet } from '@/shared/ui';

import type { ImportRequest } from '../application/applyImport';
import type { ImportPlan } from '../domain/planImport';
import { describeCounts } from '../domain/previewRows';
import { useImportPreview } from '../hooks/useImportPreview';

interface ReplaceSheetProps {
  request: ImportRequest;
  onConfirm: () => void;
  onClose: () => void;
}

function describeRemovals({ removedControllers, removedPoints, errors }: ImportPlan): string {
  const counts = describeCounts({
    controllerCount: removedControllers.length,
    pointCount: removedPoints.length,
  });
  const errorNote = errors.length > 0 ? ' Rows with errors count as not listed.' : '';
  return `This removes ${counts} from the project, for the whole team.${errorNote}`;
}

export function ReplaceSheet({ request, onConfirm, onClose }: ReplaceSheetProps) {
  const { data: preview, error } = useImportPreview(request);
  return (
    <ConfirmSheet
      title="Replace the configuration?"
      message={preview ? describeRemovals(preview.plan) : 'Counting what would be removed…'}
      confirmLabel="Remove and import"
      isDestructive
      isPending={!preview}
      errorMessage={error && getUserMessage(error)}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
