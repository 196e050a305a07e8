import { useState } from 'react';

import { useProjectNavigation } from '@/shared/navigation/routes';
import { useHardwareBack } from '@/shared/navigation/useHardwareBack';
import { useIsWide } from '@/shared/ui';

import type { DocumentLocation } from '../domain/documents';

interface DocumentPaneModel {
  hasTwoPanes: boolean;
  /** Null while no document is open beside the screen's content. */
  pane: { key: number; location: DocumentLocation } | null;
  openDocument: (location: DocumentLocation) => void;
  closePane: () => void;
}

/** Opens documents in a second pane where the window has room, and on their own screen elsewhere. */
export function useDocumentPane(): DocumentPaneModel {
  const navigation = useProjectNavigation();
  const hasTwoPanes = useIsWide('twoPanes');
  const [pane, setPane] = useState<DocumentPaneModel['pane']>(null);
  const closePane = () => setPane(null);
  useHardwareBack(hasTwoPanes && pane !== null, closePane);

  return {
    hasTwoPanes,
    pane: hasTwoPanes ? pane : null,
    // A new key returns to the page, also when the same link is tapped after scrolling.
    openDocument: location =>
      hasTwoPanes
        ? setPane({ key: (pane?.key ?? 0) + 1, location })
        : navigation.navigate('DocumentViewer', location),
    closePane,
  };
}
