import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { View } from 'react-native';

import { ProjectScreen, useProject } from '@/features/projects';
import type { Document } from '@/shared/database/schema/documents';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  QueryBoundary,
  SearchField,
  StateMessage,
} from '@/shared/ui';

import { DocumentList } from '../components/DocumentList';
import { DocumentPane } from '../components/DocumentPane';
import { EditDocumentSheet } from '../components/EditDocumentSheet';
import { TransferProgress } from '../components/TransferProgress';
import { UPLOAD_LIMITS_TEXT } from '../domain/documents';
import { useDocumentPane } from '../hooks/useDocumentPane';
import { useDocumentsScreen, type DocumentsScreenModel } from '../hooks/useDocumentsScreen';

export function DocumentsScreen() {
  const model = useDocumentsScreen();
  const { upload, canManage, isOffline } = model;
  const uploadButtonProps = {
    icon: Upload,
    isDisabled: isOffline,
    isLoading: upload.isPending,
    onPress: upload.run,
  };

  return (
    <ProjectScreen
      title="Documents"
      subtitle={useProject().project.name}
      actions={canManage && <Button label="Upload" {...uploadButtonProps} />}
    >
      {isOffline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={`You’re offline. Saved documents still open and search.${canManage ? ' Uploading needs a connection.' : ''}`}
        />
      )}
      {upload.errorMessage !== null && (
        <Banner
          tone="destructive"
          icon={CircleAlert}
          title="Not uploaded"
          message={upload.errorMessage}
        >
          <Button label="Dismiss" variant="secondary" onPress={upload.reset} />
        </Banner>
      )}
      <ErrorBanner message={model.offlineToggle.errorMessage} />
      {upload.progress && (
        <Card className="p-4">
          <TransferProgress
            label={`Uploading ${upload.progress.fileName}`}
            fraction={upload.progress.fraction}
          />
        </Card>
      )}
      <QueryBoundary query={model.documentsQuery}>
        {documents =>
          documents.length > 0 ? (
            <DocumentBrowser model={model} />
          ) : (
            <StateMessage
              icon={BookOpen}
              title="No documents yet"
              message={
                canManage
                  ? `Add manuals and specifications for the team and the assistant. ${UPLOAD_LIMITS_TEXT}`
                  : 'Ask your lead to upload the manuals and specifications.'
              }
            >
              {canManage && <Button label="Upload PDFs" {...uploadButtonProps} />}
            </StateMessage>
          )
        }
      </QueryBoundary>
    </ProjectScreen>
  );
}

function DocumentBrowser({ model }: { model: DocumentsScreenModel }) {
  const { hasTwoPanes, pane, openDocument, closePane } = useDocumentPane();
  const [editedDocument, setEditedDocument] = useState<Document | null>(null);

  return (
    <View className="flex-1 flex-row gap-4">
      <View className={hasTwoPanes ? 'w-[400px] gap-3' : 'flex-1 gap-3'}>
        <SearchField
          label="Search titles and text"
          value={model.searchText}
          onChange={model.setSearchText}
        />
        <View className="flex-1">
          <DocumentList
            model={model}
            selectedId={pane?.location.documentId}
            onOpen={openDocument}
            onManage={setEditedDocument}
          />
        </View>
      </View>
      {pane && <DocumentPane key={pane.key} location={pane.location} onClose={closePane} />}
      {hasTwoPanes && !pane && (
        <Card className="flex-1 p-0">
          <StateMessage
            icon={BookOpen}
            tone="neutral"
            title="Choose a document"
            message="It opens here, beside the list."
          />
        </Card>
      )}
      {editedDocument && (
        <EditDocumentSheet document={editedDocument} onClose={() => setEditedDocument(null)} />
      )}
    </View>
  );
}
