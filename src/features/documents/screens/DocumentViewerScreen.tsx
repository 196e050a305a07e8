import { ProjectScreen } from '@/features/projects';
import { joinDetails } from '@/shared/domain/text';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import { ErrorBanner } from '@/shared/ui';

import { DocumentViewer } from '../components/DocumentViewer';
import { OfflineButton } from '../components/OfflineButton';
import { describeDocument } from '../domain/documents';
import { useDocument, useOfflineToggle } from '../hooks/useDocuments';

export function DocumentViewerScreen({ navigation, route }: ProjectScreenProps<'DocumentViewer'>) {
  const document = useDocument(route.params.documentId).data;
  const offlineToggle = useOfflineToggle();
  const isSaved = document?.copy?.isMarked && document.copy.hasFile;

  return (
    <ProjectScreen
      title={document?.title ?? 'Document'}
      subtitle={
        document ? joinDetails(describeDocument(document), isSaved && 'Saved offline') : undefined
      }
      onBack={navigation.goBack}
      actions={document && <OfflineButton document={document} onToggle={offlineToggle.run} />}
    >
      <ErrorBanner message={offlineToggle.errorMessage} />
      <DocumentViewer {...route.params} />
    </ProjectScreen>
  );
}
