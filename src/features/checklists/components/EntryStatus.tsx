import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { DocumentPageLink } from '@/features/documents';
import { Icon, Text } from '@/shared/ui';

import { describeProblem, isAnswered, isFailing } from '../domain/answers';
import type { ChecklistEntry } from '../domain/checklist';

export function EntryStatusIcon({
  entry,
  isHighlighted = false,
}: {
  entry: ChecklistEntry;
  isHighlighted?: boolean;
}) {
  if (isFailing(entry)) {
    return <Icon icon={TriangleAlert} color="warning" size={24} />;
  }
  if (isAnswered(entry)) {
    return <Icon icon={CircleCheck} color="success" size={24} />;
  }
  return (
    <Icon
      icon={isHighlighted ? CircleAlert : Circle}
      color={isHighlighted ? 'destructive' : 'input'}
      size={24}
    />
  );
}

export function ProblemCaption({ entry }: { entry: ChecklistEntry }) {
  return isFailing(entry) ? (
    <Text variant="label" tone="warning">
      {describeProblem(entry)} It’s on the punch list.
    </Text>
  ) : null;
}

export function ManualLink({ entry: { guidance } }: { entry: ChecklistEntry }) {
  return guidance?.documentId ? (
    <View className="items-start">
      <DocumentPageLink documentId={guidance.documentId} page={guidance.documentPage ?? 1} />
    </View>
  ) : null;
}
