import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import { useProjectNavigation } from '@/shared/navigation/routes';
import { Button, useIsWide } from '@/shared/ui';

import type { ControllerDetailModel } from '../hooks/useControllerDetail';

/** The buttons that move the install to its next status, for the user's role. */
export function InstallActions({ model }: { model: ControllerDetailModel }) {
  const { controller, editor, summary, approve, can } = model;
  const navigation = useProjectNavigation();
  const isWide = useIsWide();

  if (editor.isEditable && summary.itemCount > 0) {
    const isReady = summary.missingCount === 0;
    return (
      <View className="flex-row gap-3">
        <Button
          label={controller.installStatus === 'not_started' ? 'Start guide' : 'Resume guide'}
          icon={isWide ? Footprints : undefined}
          variant={isReady ? 'secondary' : 'primary'}
          size="large"
          className="flex-auto"
          onPress={() => navigation.navigate('GuidedInstall', { controllerId: controller.id })}
        />
        <Button
          label="Submit"
          icon={Send}
          variant={isReady ? 'primary' : 'secondary'}
          size="large"
          className="flex-auto"
          isLoading={editor.submit.isPending}
          onPress={editor.submit.run}
        />
      </View>
    );
  }
  if (controller.installStatus === 'submitted' && can('reviewInstall')) {
    return (
      <View className="flex-row gap-3">
        <Button
          label="Reject"
          icon={Undo2}
          variant="destructiveOutline"
          size="large"
          className="flex-1"
          onPress={() => model.openSheet('reject')}
        />
        <Button
          label="Approve"
          icon={Check}
          variant="success"
          size="large"
          className="flex-1"
          isLoading={approve.isPending}
          onPress={approve.run}
        />
      </View>
    );
  }
  if (controller.installStatus === 'approved' && can('reopenInstall')) {
    return (
      <Button
        label="Reopen"
        icon={LockOpen}
        variant="secondary"
        onPress={() => model.openSheet('reopen')}
      />
    );
  }
  return null;
}
