import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { ProjectScreen } from '@/features/projects';
import { formatDateTime } from '@/shared/domain/dates';
import { joinDetails } from '@/shared/domain/text';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import {
  Button,
  ConfirmSheet,
  ErrorBanner,
  IconButton,
  LoadingState,
  QueryBoundary,
  StateMessage,
} from '@/shared/ui';
import { PdfViewer } from '@/shared/ui/PdfViewer';

import { REPORT_TITLES } from '../domain/reportKinds';
import { useReportViewerScreen } from '../hooks/useReportViewerScreen';

type ViewerModel = ReturnType<typeof useReportViewerScreen>;

export function ReportViewerScreen({ route }: ProjectScreenProps<'ReportViewer'>) {
  const model = useReportViewerScreen(route.params.reportId);
  const { entry, sharing, deletion } = model;
  return (
    <ProjectScreen
      title={entry ? REPORT_TITLES[entry.kind] : 'Report'}
      subtitle={entry && joinDetails(entry.scope, formatDateTime(entry.createdAt))}
      onBack={model.goBack}
      actions={
        entry && (
          <>
            {entry.origin === 'device' && (
              <IconButton
                label="Delete report"
                icon={Trash2}
                onPress={() => model.setIsConfirmingDelete(true)}
              />
            )}
            <IconButton
              label="Share report"
              icon={Share2}
              variant="primary"
              isDisabled={!model.uri || sharing.isPending}
              onPress={() => sharing.run(entry)}
            />
          </>
        )
      }
    >
      <ErrorBanner message={sharing.errorMessage} />
      <QueryBoundary query={model.historyQuery}>
        {() => <ReportContent model={model} />}
      </QueryBoundary>
      {model.isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this report?"
          message="It exists only on this device. Your checkout records are not affected."
          confirmLabel="Delete"
          isDestructive
          isPending={deletion.isPending}
          errorMessage={deletion.errorMessage}
          onConfirm={deletion.run}
          onClose={() => model.setIsConfirmingDelete(false)}
        />
      )}
    </ProjectScreen>
  );
}

function ReportContent({ model }: { model: ViewerModel }) {
  if (!model.entry) {
    return (
      <StateMessage
        icon={FileX}
        tone="neutral"
        title="Report not found"
        message="It is no longer in this project."
      >
        <Button label="Back to reports" variant="secondary" onPress={model.goBack} />
      </StateMessage>
    );
  }
  if (model.loadErrorMessage !== null) {
    return (
      <StateMessage
        icon={CloudOff}
        tone="warning"
        title="Can’t open this report"
        message={model.loadErrorMessage}
      >
        <Button label="Try again" onPress={model.reload} />
      </StateMessage>
    );
  }
  return model.uri ? <PdfViewer uri={model.uri} /> : <LoadingState label="Loading the report…" />;
}
