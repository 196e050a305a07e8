import Maximize from 'lucide-react-native/icons/maximize';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { View } from 'react-native';

import { useProjectNavigation } from '@/shared/navigation/routes';
import { IconButton, Text } from '@/shared/ui';

import type { DocumentLocation } from '../domain/documents';
import { useDocument } from '../hooks/useDocuments';
import { DocumentViewer } from './DocumentViewer';

/** A document beside a list or a conversation. Give it a new key for each `location`. */
export function DocumentPane({
  location,
  onClose,
}: {
  location: DocumentLocation;
  onClose: () => void;
}) {
  const navigation = useProjectNavigation();
  const shownPage = useRef(location.page);
  return (
    <View className="flex-1 gap-3">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" numberOfLines={1} className="flex-1 pl-1">
          {useDocument(location.documentId).data?.title}
        </Text>
        <IconButton
          label="Open full screen"
          icon={Maximize}
          onPress={() =>
            navigation.navigate('DocumentViewer', { ...location, page: shownPage.current })
          }
        />
        <IconButton label="Close document" icon={X} onPress={onClose} />
      </View>
      <DocumentViewer {...location} onPageChange={page => (shownPage.current = page)} />
    </View>
  );
}
