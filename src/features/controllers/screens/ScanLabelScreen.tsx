import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView, View } from 'react-native';

import { ProjectScreen } from '@/features/projects';
import { joinDetails, truncateText } from '@/shared/domain/text';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import {
  Banner,
  Button,
  Card,
  IconButton,
  LoadingState,
  StateMessage,
  Text,
  TextField,
} from '@/shared/ui';

import { ControllerRow } from '../components/ControllerRow';
import { useScanLabelScreen, type ScanLabelModel } from '../hooks/useScanLabelScreen';

const MAX_SHOWN_CODE_LENGTH = 60;

export function ScanLabelScreen({ navigation }: ProjectScreenProps<'ScanLabel'>) {
  const model = useScanLabelScreen();
  const { unresolvedCode, matches } = model;
  const resolveEnteredCode = () => model.resolveCode(model.enteredCode);
  return (
    <ProjectScreen title="Scan label" subtitle="QR code or barcode" onBack={navigation.goBack}>
      <Card className="flex-1 overflow-hidden p-0">
        <Viewfinder model={model} />
      </Card>
      {unresolvedCode !== null && matches.length === 0 && (
        <Banner
          tone="warning"
          icon={SearchX}
          title={`No controller matches “${truncateText(unresolvedCode, MAX_SHOWN_CODE_LENGTH)}”`}
          message="Check that this is the right project, or enter the device instance."
        />
      )}
      {matches.length > 0 && (
        <Card className="max-h-64 p-2">
          <Text variant="overline" className="px-3 py-2">
            Several controllers have this label
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled">
            {matches.map(controller => (
              <ControllerRow
                key={controller.id}
                controller={controller}
                caption={joinDetails(controller.floor, controller.location)}
                onPress={() => model.openController(controller)}
              />
            ))}
          </ScrollView>
        </Card>
      )}
      <View className="flex-row items-end gap-3">
        <TextField
          label="Device instance or label code"
          className="flex-1"
          value={model.enteredCode}
          onChangeText={model.setEnteredCode}
          onSubmitEditing={resolveEnteredCode}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
        />
        <Button
          label="Find"
          className="min-h-[50px] min-w-24"
          isDisabled={model.enteredCode.trim() === ''}
          onPress={resolveEnteredCode}
        />
      </View>
    </ProjectScreen>
  );
}

function Viewfinder({ model }: { model: ScanLabelModel }) {
  const { scanner, access, isTorchOn } = model;
  // The screen stays mounted under another tab, where the camera must be off.
  const isFocused = useIsFocused();
  if (access === null) {
    return <LoadingState label="Starting the camera…" />;
  }
  if (access === 'denied') {
    return (
      <StateMessage
        icon={CameraOff}
        tone="warning"
        title="Camera access is off"
        message="Allow the camera for Ringout in the device’s settings, or enter the code below."
      >
        <Button label="Open settings" variant="secondary" onPress={scanner.openSettings} />
      </StateMessage>
    );
  }
  if (access === 'unavailable') {
    return (
      <StateMessage
        icon={CameraOff}
        tone="neutral"
        title="The camera isn’t available"
        message="Enter the device instance or label code below."
      />
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-4 bg-overlay p-4">
      {isFocused && (
        <scanner.View
          isTorchOn={isTorchOn}
          onCode={model.resolveCode}
          onError={model.handleCameraError}
        />
      )}
      <View className="h-56 w-56 shrink rounded-3xl border-4 border-solid-foreground" />
      <View className="rounded-full bg-overlay/70 px-4 py-2">
        <Text className="text-center font-medium text-sm text-solid-foreground">
          Point the camera at the controller’s label
        </Text>
      </View>
      <IconButton
        label={isTorchOn ? 'Turn light off' : 'Turn light on'}
        icon={Flashlight}
        variant={isTorchOn ? 'primary' : 'secondary'}
        className="absolute right-4 top-4"
        onPress={model.toggleTorch}
      />
    </View>
  );
}
