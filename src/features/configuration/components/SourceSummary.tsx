import Building from 'lucide-react-native/icons/building';
import Cpu from 'lucide-react-native/icons/cpu';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { View } from 'react-native';

import { formatCount, joinDetails } from '@/shared/domain/text';
import { InfoRow, MenuRow, SwitchRow, Text } from '@/shared/ui';

import { FORMAT_LABELS } from '../domain/layout';
import { describeCounts } from '../domain/previewRows';
import type { ImportPreview } from '../hooks/useImportPreview';
import type { ImportViewModel } from '../hooks/useImportScreen';

/** What is being imported, and the options that change the preview. */
export function SourceSummary({
  viewModel,
  preview,
}: {
  viewModel: ImportViewModel;
  preview?: ImportPreview;
}) {
  const { selection, targetInstances } = viewModel;
  return (
    <View>
      {preview && (
        <View className="pb-2">
          <Text variant="overline">Ready to import</Text>
          <Text variant="heading">
            {describeCounts(
              {
                controllerCount: preview.plan.controllers.length,
                pointCount: preview.plan.points.length,
              },
              'No valid rows',
            )}
          </Text>
        </View>
      )}
      {selection?.reusedProject && (
        <InfoRow
          icon={Building}
          label={selection.reusedProject.name}
          description={joinDetails(
            'Without results',
            !!preview?.templateCount && formatCount(preview.templateCount, 'new checklist'),
          )}
        />
      )}
      {selection?.layouts.map((layout, index) =>
        layout.table.header ? (
          <InfoRow
            key={index}
            icon={FileSpreadsheet}
            label={layout.table.name}
            description="JSON"
          />
        ) : (
          <MenuRow
            key={index}
            icon={layout.format === 'unknown' ? FileQuestionMark : FileSpreadsheet}
            label={layout.table.name}
            description={joinDetails(FORMAT_LABELS[layout.format], 'Match columns')}
            onPress={() => viewModel.showStep({ name: 'mapping', layout })}
          />
        ),
      )}
      {selection?.companionTables.map((table, index) => (
        <InfoRow
          key={index}
          icon={FileSpreadsheet}
          label={table.name}
          description="EDE companion file"
        />
      ))}
      {targetInstances.length > 0 && (
        <MenuRow
          icon={Cpu}
          label={`For ${formatCount(targetInstances.length, 'controller')}`}
          description="Change the selection"
          onPress={() => viewModel.showStep({ name: 'targets' })}
        />
      )}
      {viewModel.source.points.length > 0 && (
        <View className="mt-2 border-t border-border pt-2">
          <SwitchRow
            label="Physical I/O only"
            description="Inputs and outputs, without AV, BV and MSV"
            isOn={viewModel.isPhysicalOnly}
            onChange={viewModel.setIsPhysicalOnly}
          />
        </View>
      )}
    </View>
  );
}
