import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { formatCount } from '@/shared/domain/text';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  FormScrollView,
  ProgressBar,
  Select,
  Sheet,
  Text,
} from '@/shared/ui';

import type { ReportFormModel } from '../hooks/useReportForm';
import { ReportKindPicker } from './ReportKindPicker';

export function ReportFormCard({ form }: { form: ReportFormModel }) {
  return (
    <Card className="w-[380px] gap-4">
      <Text variant="heading">New report</Text>
      <FormScrollView contentContainerClassName="gap-4">
        <ReportFields form={form} />
      </FormScrollView>
      <ErrorBanner message={form.errorMessage} />
      <GenerateControls form={form} />
    </Card>
  );
}

export function ReportFormSheet({ form, onClose }: { form: ReportFormModel; onClose: () => void }) {
  return (
    <Sheet
      title="New report"
      onClose={onClose}
      errorMessage={form.errorMessage}
      footer={
        <View className="flex-1">
          <GenerateControls form={form} />
        </View>
      }
    >
      <ReportFields form={form} />
    </Sheet>
  );
}

function ReportFields({ form }: { form: ReportFormModel }) {
  return (
    <>
      <Select
        label="Scope"
        options={form.scopeOptions}
        value={form.controllerId}
        onChange={form.selectController}
      />
      <ReportKindPicker value={form.kind} onChange={form.selectKind} isOffline={form.isOffline} />
    </>
  );
}

function GenerateControls({ form }: { form: ReportFormModel }) {
  const { progress, unsentCount } = form;
  return (
    <View className="gap-3">
      {progress && (
        <View role="status" className="gap-2">
          <Text variant="caption">{progress.label}</Text>
          {progress.fraction !== null && (
            <ProgressBar
              label="Report progress"
              totalCount={1}
              segments={[{ count: progress.fraction, color: 'primary' }]}
            />
          )}
        </View>
      )}
      {!progress && form.isOffline && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={
            form.canGenerate
              ? 'You’re offline. The report will use this device’s data.'
              : 'You’re offline. Choose the point or install report, or reconnect.'
          }
        />
      )}
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`${formatCount(unsentCount, 'change')} on this device couldn’t sync yet and would be missing from the report.`}
        >
          <Button
            label="Generate anyway"
            variant="secondary"
            onPress={form.generateWithoutUnsent}
          />
        </Banner>
      )}
      <Button
        label={form.isOffline ? 'Generate on this device' : 'Generate'}
        icon={FileText}
        isLoading={progress !== null}
        isDisabled={!form.canGenerate}
        onPress={form.generate}
      />
    </View>
  );
}
