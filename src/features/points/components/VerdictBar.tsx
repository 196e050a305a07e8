import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Button, ErrorBanner, Text } from '@/shared/ui';

import type { PointCheckout } from '../hooks/usePointCheckoutScreen';
import type { PointEvidence } from '../hooks/usePointEvidence';
import { CheckStatusIcon } from './CheckStatusIcon';

export function VerdictBar({
  checkout,
  evidence,
}: {
  checkout: PointCheckout;
  evidence: PointEvidence;
}) {
  const { lastChecks, lastCheckText, undo, recording, send, isKeyboardOpen } = checkout;
  const [lastCheck] = lastChecks;
  return (
    <View className="gap-1">
      <ErrorBanner message={recording.errorMessage ?? undo.errorMessage} className="mb-2" />
      {lastCheck && !isKeyboardOpen && (
        <View role="status" className="flex-row items-center gap-2">
          <CheckStatusIcon status={lastCheck.checkStatus} />
          <Text variant="caption" numberOfLines={2} className="min-w-0 flex-1">
            {lastCheckText}
          </Text>
          <Button label="Undo" icon={Undo2} variant="plain" onPress={undo.run} />
        </View>
      )}
      <View className="flex-row gap-3">
        <Button
          label="N/A"
          variant="secondary"
          size="large"
          className="flex-[4] px-2"
          onPress={() => send({ type: 'askNaReason' })}
        />
        <Button
          label="Fail"
          icon={X}
          variant="destructiveOutline"
          size="large"
          className="flex-[5] px-2"
          onPress={() => evidence.recordVerdict('fail')}
        />
        <Button
          label="Pass"
          icon={Check}
          variant="success"
          size="large"
          className="flex-[7] px-2"
          onPress={evidence.requestPass}
        />
      </View>
    </View>
  );
}
