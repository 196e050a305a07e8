import Download from 'lucide-react-native/icons/download';
import CircleMinus from 'lucide-react-native/icons/circle-minus';

import { IconButton } from '@/shared/ui';

import { isViewable, type DocumentWithCopy } from '../domain/documents';

interface OfflineButtonProps {
  document: DocumentWithCopy;
  onToggle: (document: DocumentWithCopy) => void;
}

export function OfflineButton({ document, onToggle }: OfflineButtonProps) {
  if (!isViewable(document) && !document.copy?.isMarked) {
    return null;
  }
  return document.copy?.isMarked ? (
    <IconButton
      label={`Remove download of ${document.title}`}
      icon={CircleMinus}
      onPress={() => onToggle(document)}
    />
  ) : (
    <IconButton
      label={`Save ${document.title} offline`}
      icon={Download}
      onPress={() => onToggle(document)}
    />
  );
}
