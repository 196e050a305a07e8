import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { getUserMessage } from '@/shared/domain/UserFacingError';
import { Button, Card, ErrorBanner, LoadingState, useIsWide } from '@/shared/ui';

import { useImportPreview } from '../hooks/useImportPreview';
import type { ImportViewModel } from '../hooks/useImportScreen';
import { PreviewList } from './PreviewList';
import { ReplaceSheet } from './ReplaceSheet';
import { SourceSummary } from './SourceSummary';
import { StepFooter } from './StepFooter';

interface PreviewStepProps {
  viewModel: ImportViewModel;
  hasCheckout: boolean;
}

function describeActions(hasChanges: boolean, hasCheckout: boolean): string {
  const mergeText = hasChanges
    ? 'Merge adds and updates, and keeps all results.'
    : 'There is nothing new to merge.';
  return `${mergeText} ${hasCheckout ? 'Replace is unavailable, because checkout has started.' : 'Replace also removes what isn’t listed.'}`;
}

export function PreviewStep({ viewModel, hasCheckout }: PreviewStepProps) {
  const hasTwoPanes = useIsWide('twoPanes');
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const {
    data: preview,
    error,
    isPlaceholderData,
  } = useImportPreview(viewModel.buildRequest('merge'));
  const summary = <SourceSummary viewModel={viewModel} preview={preview} />;

  if (error) {
    return (
      <ScrollView contentContainerClassName="gap-3">
        <ErrorBanner message={getUserMessage(error)} />
        <Card>{summary}</Card>
      </ScrollView>
    );
  }
  if (!preview) {
    return <LoadingState label="Comparing with the project…" />;
  }
  const { plan, groups, templateCount } = preview;
  const hasChanges = groups.new.items.length + groups.changed.items.length + templateCount > 0;
  const canSave = viewModel.canImport && !isPlaceholderData && plan.controllers.length > 0;

  return (
    <>
      <View className="flex-1 flex-row gap-4">
        {hasTwoPanes && (
          <Card className="w-80 overflow-hidden p-0">
            <ScrollView contentContainerClassName="p-5">{summary}</ScrollView>
          </Card>
        )}
        <Card className="flex-1 overflow-hidden p-0">
          <PreviewList preview={preview} header={hasTwoPanes ? null : summary} />
        </Card>
      </View>
      <StepFooter message={describeActions(hasChanges, hasCheckout)}>
        <Button
          label="Replace"
          variant="secondary"
          size="large"
          className="flex-1"
          isDisabled={!canSave || hasCheckout}
          onPress={() => setIsConfirmingReplace(true)}
        />
        <Button
          label="Merge"
          size="large"
          className="flex-1"
          isDisabled={!canSave || !hasChanges}
          onPress={() => viewModel.saveImport('merge')}
        />
      </StepFooter>
      {isConfirmingReplace && (
        <ReplaceSheet
          request={viewModel.buildRequest('replace')}
          onConfirm={() => viewModel.saveImport('replace')}
          onClose={() => setIsConfirmingReplace(false)}
        />
      )}
    </>
  );
}
