import CircleCheck from 'lucide-react-native/icons/circle-check';

import { formatCount } from '@/shared/domain/text';
import { Button, StateMessage } from '@/shared/ui';

import type { ImportResult } from '../application/applyImport';
import { describeCounts, type RecordCounts } from '../domain/previewRows';

interface CompleteStepProps {
  result: ImportResult;
  onImportMore: () => void;
  onDone: () => void;
}

function describeResult({
  added,
  updated,
  removed,
  templateCount,
  errorCount,
}: ImportResult): string {
  const describeChange = (verb: string, counts: RecordCounts) =>
    counts.controllerCount + counts.pointCount > 0 && `${verb} ${describeCounts(counts)}.`;
  const sentences = [
    describeChange('Added', added),
    describeChange('Updated', updated),
    describeChange('Removed', removed),
    templateCount > 0 && `Copied ${formatCount(templateCount, 'checklist')}.`,
    errorCount > 0 && `Skipped ${formatCount(errorCount, 'row')} with errors.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'The project already matched this import.';
}

export function CompleteStep({ result, onImportMore, onDone }: CompleteStepProps) {
  return (
    <StateMessage
      icon={CircleCheck}
      tone="success"
      title="Import complete"
      message={describeResult(result)}
    >
      <Button label="Import more" variant="secondary" onPress={onImportMore} />
      <Button label="Done" className="min-w-32" onPress={onDone} />
    </StateMessage>
  );
}
