import { usePreventRemove } from '@react-navigation/native';
import { View } from 'react-native';

import { ProjectScreen } from '@/features/projects';
import type { Controller } from '@/shared/database/schema/controllers';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import { Card, ErrorBanner, ProgressBar, QueryBoundary, Text } from '@/shared/ui';

import { CompleteStep } from '../components/CompleteStep';
import { MappingStep } from '../components/MappingStep';
import { PreviewStep } from '../components/PreviewStep';
import { SourceStep } from '../components/SourceStep';
import { TargetsStep } from '../components/TargetsStep';
import { type ImportViewModel, useImportScreen } from '../hooks/useImportScreen';
import type { ReusableProject } from '../infrastructure/configurationRepository';

interface CurrentStepProps {
  viewModel: ImportViewModel;
  controllers: Controller[];
  reusableProjects: ReusableProject[];
  hasCheckout: boolean;
  onDone: () => void;
}

function CurrentStep({
  viewModel,
  controllers,
  reusableProjects,
  hasCheckout,
  onDone,
}: CurrentStepProps) {
  const { step } = viewModel;
  switch (step.name) {
    case 'source':
      return (
        <SourceStep
          viewModel={viewModel}
          controllerCount={controllers.length}
          reusableProjects={reusableProjects}
        />
      );
    case 'mapping':
      return (
        <MappingStep
          layout={step.layout}
          onSave={mapping => viewModel.saveColumns(step.layout, mapping)}
        />
      );
    case 'targets':
      return <TargetsStep viewModel={viewModel} projectControllers={controllers} />;
    case 'preview':
      return <PreviewStep viewModel={viewModel} hasCheckout={hasCheckout} />;
    case 'complete':
      return <CompleteStep result={step.result} onImportMore={viewModel.restart} onDone={onDone} />;
  }
}

function ProgressCard({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.floor(fraction * 100);
  return (
    <View className="flex-1 items-center justify-center">
      <Card className="w-full max-w-md gap-3">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="heading" className="shrink">
            {label}
          </Text>
          <Text variant="mono" tone="muted">
            {percent}%
          </Text>
        </View>
        <ProgressBar
          label={label}
          totalCount={100}
          segments={[{ count: percent, color: 'primary' }]}
        />
        <Text variant="caption">Keep the app open. This needs no connection.</Text>
      </Card>
    </View>
  );
}

export function ImportConfigurationScreen({
  navigation,
}: ProjectScreenProps<'ImportConfiguration'>) {
  const viewModel = useImportScreen();
  const { progress, selection, step } = viewModel;

  // Back leaves a step before it leaves the screen, and waits for work in progress.
  usePreventRemove(progress !== null || selection !== null, () => {
    if (progress) {
      return;
    }
    if (step.name !== 'preview' && viewModel.isReadyForPreview) {
      viewModel.showStep({ name: 'preview' });
    } else {
      viewModel.restart();
    }
  });

  return (
    <ProjectScreen
      title={viewModel.canImport ? 'Import configuration' : 'Export configuration'}
      subtitle={viewModel.project.name}
      onBack={navigation.goBack}
    >
      <ErrorBanner message={viewModel.errorMessage} />
      {progress ? (
        <ProgressCard {...progress} />
      ) : (
        <QueryBoundary query={viewModel.query}>
          {context => <CurrentStep viewModel={viewModel} {...context} onDone={navigation.goBack} />}
        </QueryBoundary>
      )}
    </ProjectScreen>
  );
}
