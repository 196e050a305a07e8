import { FlashList } from '@shopify/flash-list';
import Cpu from 'lucide-react-native/icons/cpu';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';

import type { Controller } from '@/shared/database/schema/controllers';
import { formatCount, formatNumber, joinDetails } from '@/shared/domain/text';
import { Button, Card, Checkbox, StateMessage, Text } from '@/shared/ui';

import type { ImportViewModel } from '../hooks/useImportScreen';
import { type TargetSelection, useTargetSelection } from '../hooks/useTargetSelection';
import { NewControllerSheet } from './NewControllerSheet';
import { StepFooter } from './StepFooter';
import { TargetToolbar } from './TargetToolbar';

interface TargetsStepProps {
  viewModel: ImportViewModel;
  projectControllers: Controller[];
}

function TargetList({ targets }: { targets: TargetSelection }) {
  const { matches, selectedInstances, setSelected } = targets;
  if (matches.length === 0) {
    return (
      <StateMessage
        icon={SearchX}
        tone="neutral"
        title="No matching controllers"
        message="Try another name, model, floor or type."
      />
    );
  }
  return (
    <FlashList
      data={matches}
      extraData={selectedInstances}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ deviceInstance }) => String(deviceInstance)}
      ListHeaderComponent={
        <View className="border-b border-border px-5 py-1">
          <Checkbox
            label={`Select all ${formatNumber(matches.length)}`}
            isChecked={matches.every(({ deviceInstance }) => selectedInstances.has(deviceInstance))}
            onChange={isChecked => setSelected(matches, isChecked)}
          />
        </View>
      }
      renderItem={({ item }) => (
        <View className="px-5 py-1">
          <Checkbox
            label={item.name}
            description={joinDetails(
              `Device ${item.deviceInstance}`,
              item.model,
              item.floor,
              item.location,
            )}
            isChecked={selectedInstances.has(item.deviceInstance)}
            onChange={isChecked => setSelected([item], isChecked)}
          />
        </View>
      )}
    />
  );
}

export function TargetsStep({ viewModel, projectControllers }: TargetsStepProps) {
  const targets = useTargetSelection(viewModel, projectControllers);
  const [isAdding, setIsAdding] = useState(false);
  const selectedCount = targets.selectedInstances.size;

  return (
    <>
      {targets.candidates.length === 0 ? (
        <StateMessage
          icon={Cpu}
          title="Which controller is this list for?"
          message="The file names none, and this project has none yet. Add one now, or import a controller schedule first."
        >
          <Button label="Add controller" icon={Plus} onPress={() => setIsAdding(true)} />
          <Button label="Choose another file" variant="secondary" onPress={viewModel.restart} />
        </StateMessage>
      ) : (
        <>
          <Text variant="heading">Which controllers get this point list?</Text>
          <TargetToolbar targets={targets} onAdd={() => setIsAdding(true)} />
          <Card className="flex-1 overflow-hidden p-0">
            <TargetList targets={targets} />
          </Card>
          <StepFooter
            message={`Each one gets the list’s ${formatCount(targets.listPointCount, 'point')}.`}
          >
            <Button
              label={
                selectedCount > 0
                  ? `Apply to ${formatCount(selectedCount, 'controller')}`
                  : 'Select controllers'
              }
              size="large"
              className="flex-1"
              isDisabled={selectedCount === 0}
              onPress={() => viewModel.showStep({ name: 'preview' })}
            />
          </StepFooter>
        </>
      )}
      {isAdding && (
        <NewControllerSheet
          usedInstances={targets.candidates.map(({ deviceInstance }) => deviceInstance)}
          onAdd={fields => {
            viewModel.addTargetController(fields);
            setIsAdding(false);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
