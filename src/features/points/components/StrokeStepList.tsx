import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import type { StrokeStep } from '@/shared/database/schema/points';
import { Badge } from '@/shared/ui';

export function StrokeStepList({ steps }: { steps: StrokeStep[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {steps.map(({ label, isConfirmed }, index) => (
        <Badge
          key={index}
          size="large"
          tone={isConfirmed ? 'success' : 'destructive'}
          icon={isConfirmed ? Check : X}
          label={`${label} ${isConfirmed ? 'seen' : 'not seen'}`}
        />
      ))}
    </View>
  );
}
