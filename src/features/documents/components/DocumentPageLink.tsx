import BookOpen from 'lucide-react-native/icons/book-open';
import { Pressable, View } from 'react-native';

import { useProjectNavigation } from '@/shared/navigation/routes';
import { Icon, Text } from '@/shared/ui';

import type { DocumentLocation } from '../domain/documents';
import { useDocument } from '../hooks/useDocuments';

interface DocumentPageLinkProps extends DocumentLocation {
  /** Replaces opening the viewer's screen. */
  onOpen?: (location: DocumentLocation) => void;
}

/** A chip with a document's title and page, which opens that page. */
export function DocumentPageLink({ documentId, page, onOpen }: DocumentPageLinkProps) {
  const navigation = useProjectNavigation();
  const document = useDocument(documentId).data;
  if (document === undefined) {
    // Reserves the link's height, so that a conversation that has scrolled to its end stays there.
    return <View className="h-12" />;
  }
  if (document === null) {
    return (
      <Text variant="caption" className="py-3">
        Page {page} of a removed document
      </Text>
    );
  }
  const openPage = onOpen ?? (location => navigation.navigate('DocumentViewer', location));
  return (
    <Pressable
      role="button"
      aria-label={`${document.title}, page ${page}`}
      onPress={() => openPage({ documentId, page })}
      className="min-h-12 max-w-full justify-center self-start py-1 active:opacity-70"
    >
      <View className="flex-row items-center gap-2 rounded-[18px] bg-accent px-3.5 py-2">
        <Icon icon={BookOpen} color="accent-foreground" size={16} />
        <Text variant="label" numberOfLines={2} className="shrink text-accent-foreground">
          {document.title}
        </Text>
        <Text
          variant="label"
          numberOfLines={1}
          className="shrink-0 font-bold text-accent-foreground"
        >
          p. {page}
        </Text>
      </View>
    </Pressable>
  );
}
