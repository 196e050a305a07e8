import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '@/shared/domain/text';
import { Banner, Button, TONES } from '@/shared/ui';

import type { ActiveCommand } from '../domain/commands';
import { describeCommand, describeReleaseProblem } from '../domain/commandTexts';
import { formatValue } from '../domain/readings';
import { useReleaseBanner } from '../hooks/useReleaseBanner';
import { UnreleasedCommandsSheet } from './UnreleasedCommandsSheet';

function describeOverdueCommands(first: ActiveCommand, count: number): string {
  return count === 1
    ? `${describeCommand(first)} ${describeReleaseProblem(first)}`
    : `${first.target.pointName} on ${first.target.controllerName} and ${formatCount(count - 1, 'other point')} haven’t been released.`;
}

/** Shows "Value still commanded" above every screen. */
export function ReleaseBannerFrame({ children }: { children: ReactNode }) {
  const { overdueCommands, notice, isRetrying, retry, removeNotice } = useReleaseBanner();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const insets = useSafeAreaInsets();
  const [firstCommand] = overdueCommands;
  const isShown = firstCommand !== undefined || notice !== undefined;
  if (isSheetOpen && !firstCommand) {
    setIsSheetOpen(false);
  }

  return (
    <View className="flex-1">
      {isShown && (
        <View
          className={TONES[firstCommand ? 'destructive' : 'primary'].surfaceClass}
          style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
        >
          {firstCommand ? (
            <Banner
              tone="destructive"
              icon={TriangleAlert}
              title="Value still commanded"
              message={describeOverdueCommands(firstCommand, overdueCommands.length)}
            >
              <Button label="Review" variant="secondary" onPress={() => setIsSheetOpen(true)} />
              <Button label="Retry" variant="destructive" isLoading={isRetrying} onPress={retry} />
            </Banner>
          ) : (
            notice && (
              <Banner
                tone="primary"
                icon={Info}
                title={`${notice.command.target.pointName} was changed by someone else`}
                message={`${describeCommand(notice.command)} It has since been set to ${formatValue(notice.heldValue, notice.command.target)}, so that value was left in place.`}
              >
                <Button label="OK" variant="secondary" onPress={() => removeNotice(notice)} />
              </Banner>
            )
          )}
        </View>
      )}
      {/* Measures the area under the banner, so that screens do not pad for the status bar again. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
      {isSheetOpen && (
        <UnreleasedCommandsSheet commands={overdueCommands} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
