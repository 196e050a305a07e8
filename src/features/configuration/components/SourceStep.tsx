import Building from 'lucide-react-native/icons/building';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { ScrollView, View } from 'react-native';

import { formatCount, formatNumber, joinDetails } from '@/shared/domain/text';
import { Badge, Banner, Button, Card, IconTile, MenuRow, Text, useIsWide } from '@/shared/ui';

import { MAX_MEGABYTES, MAX_ROW_COUNT } from '../domain/limits';
import type { ImportViewModel } from '../hooks/useImportScreen';
import type { ReusableProject } from '../infrastructure/configurationRepository';

const FORMAT_NAMES = ['EDE', 'Niagara', 'VOLTTRON', 'Controller schedule', 'CSV', 'Excel', 'JSON'];

interface SourceStepProps {
  viewModel: ImportViewModel;
  controllerCount: number;
  reusableProjects: ReusableProject[];
}

function FileCard({ onChoose, className }: { onChoose: () => void; className?: string }) {
  return (
    <Card className={className}>
      <View className="grow items-center justify-center gap-4 py-3">
        <IconTile icon={FileUp} tone="primary" size="large" />
        <View className="max-w-md gap-1">
          <Text variant="heading" className="text-center text-xl">
            Bring your files as they are
          </Text>
          <Text tone="muted" className="text-center">
            You’ll see what changes before anything is saved. For EDE, also select its state text
            and unit files.
          </Text>
        </View>
        <Button
          label="Choose files"
          icon={FolderOpen}
          size="large"
          className="w-full max-w-xs"
          onPress={onChoose}
        />
        <View className="flex-row flex-wrap justify-center gap-2">
          {FORMAT_NAMES.map(name => (
            <Badge key={name} label={name} />
          ))}
        </View>
        <Text variant="caption">{`Up to ${formatNumber(MAX_ROW_COUNT)} rows and ${MAX_MEGABYTES} MB`}</Text>
      </View>
    </Card>
  );
}

export function SourceStep({ viewModel, controllerCount, reusableProjects }: SourceStepProps) {
  const hasTwoPanes = useIsWide('twoPanes') && viewModel.canImport;
  return (
    <ScrollView
      contentContainerClassName={
        hasTwoPanes ? 'grow flex-row gap-4' : 'w-full max-w-3xl gap-3 self-center'
      }
    >
      {viewModel.canImport ? (
        <FileCard className={hasTwoPanes ? 'flex-1' : undefined} onChoose={viewModel.chooseFiles} />
      ) : (
        <Banner
          tone="neutral"
          icon={Lock}
          message="Leads and technicians can import into an active project. You can still export."
        />
      )}
      <View className={hasTwoPanes ? 'w-96 gap-4' : 'gap-3'}>
        {viewModel.canImport && (
          <Card className="gap-1">
            <Text variant="heading">Reuse a project</Text>
            <Text variant="caption" className="pb-1">
              {reusableProjects.length > 0
                ? 'Copy its configuration, without any results.'
                : 'Your other projects appear here once they have controllers.'}
            </Text>
            {reusableProjects.map(project => (
              <MenuRow
                key={project.id}
                icon={Building}
                label={project.name}
                description={joinDetails(
                  project.siteName,
                  formatCount(project.controllerCount, 'controller'),
                )}
                onPress={() => viewModel.reuseProject(project)}
              />
            ))}
          </Card>
        )}
        <Card className="gap-1">
          <Text variant="heading">Export</Text>
          <Text variant="caption">
            {controllerCount > 0
              ? `Share ${formatCount(controllerCount, 'controller')} with points, to edit and import again.`
              : 'This project has no controllers to export yet.'}
          </Text>
          {controllerCount > 0 && (
            <View className="flex-row flex-wrap gap-3 pt-3">
              <Button
                label="Export CSV"
                icon={Share}
                variant="secondary"
                className="grow"
                onPress={() => viewModel.exportConfiguration('csv')}
              />
              <Button
                label="Export JSON"
                icon={Share}
                variant="secondary"
                className="grow"
                onPress={() => viewModel.exportConfiguration('json')}
              />
            </View>
          )}
        </Card>
      </View>
    </ScrollView>
  );
}
