import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useProject } from '@/features/projects';
import { Button, Card, LoadingState, QueryBoundary, StateMessage } from '@/shared/ui';
import { PdfViewer } from '@/shared/ui/PdfViewer';

import {
  describeIndexFailure,
  isViewable,
  type DocumentLocation,
  type DocumentWithCopy,
} from '../domain/documents';
import { useDocumentFile } from '../hooks/useDocumentFile';
import { useDocument } from '../hooks/useDocuments';
import { TransferProgress } from './TransferProgress';

interface DocumentViewerProps extends DocumentLocation {
  onPageChange?: (page: number) => void;
}

/** Shows a document at a page, or why it cannot be shown. It fills its parent. */
export function DocumentViewer({ documentId, page, onPageChange }: DocumentViewerProps) {
  const { can } = useProject();
  return (
    <QueryBoundary query={useDocument(documentId)}>
      {document => {
        if (document === null) {
          return (
            <ViewerFrame>
              <StateMessage
                icon={FileX}
                tone="neutral"
                title="Document removed"
                message="It is no longer in this project. Look for a newer copy in Documents."
              />
            </ViewerFrame>
          );
        }
        if (!isViewable(document)) {
          return (
            <ViewerFrame>
              <StateMessage
                icon={FileX}
                tone="destructive"
                title="Can’t open this PDF"
                message={describeIndexFailure('corrupt', can('manageDocuments'))}
              />
            </ViewerFrame>
          );
        }
        return (
          <FileViewer
            key={document.id}
            document={document}
            page={page}
            onPageChange={onPageChange}
          />
        );
      }}
    </QueryBoundary>
  );
}

interface FileViewerProps extends Omit<DocumentViewerProps, 'documentId'> {
  document: DocumentWithCopy;
}

function FileViewer({ document, page, onPageChange }: FileViewerProps) {
  const file = useDocumentFile(document);
  if (file.state === 'ready') {
    return <PdfViewer uri={file.uri} initialPage={page} onPageChange={onPageChange} />;
  }
  return (
    <ViewerFrame>
      {file.state === 'offline' && (
        <StateMessage
          icon={CloudOff}
          tone="warning"
          title="Not saved on this device"
          message="It opens as soon as you are back online. Save it offline to have it next time."
        />
      )}
      {file.state === 'failed' && (
        <StateMessage
          icon={CircleAlert}
          tone="destructive"
          title="Couldn’t download this document"
          message={file.errorMessage}
        >
          <Button label="Try again" onPress={file.retry} />
        </StateMessage>
      )}
      {file.state === 'loading' &&
        (file.fraction === null ? (
          <LoadingState label="Opening…" />
        ) : (
          <View className="w-full max-w-sm flex-1 justify-center self-center p-6">
            <TransferProgress label="Downloading" fraction={file.fraction} />
          </View>
        ))}
    </ViewerFrame>
  );
}

function ViewerFrame({ children }: { children: ReactNode }) {
  return <Card className="flex-1 p-0">{children}</Card>;
}
