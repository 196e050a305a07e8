import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { listStates } from '@/features/bacnet';
import { Banner, ChipGroup, SIGNED_NUMBER_KEYBOARD, Text, TextField, useIsWide } from '@/shared/ui';

import type { Comparison } from '../domain/assessment';
import { MAX_VALUE_LENGTH } from '../domain/verdict';
import type { PointCheckout } from '../hooks/usePointCheckoutScreen';

function ComparisonBanner({ comparison: { isMatch, title, detail } }: { comparison: Comparison }) {
  if (isMatch === null) {
    return <Banner tone="neutral" icon={Info} title={title} message={detail} />;
  }
  return (
    <Banner
      tone={isMatch ? 'success' : 'destructive'}
      icon={isMatch ? CircleCheck : TriangleAlert}
      title={title}
      message={detail}
    />
  );
}

export function ObservationField({
  checkout: { point, draft, editDraft },
  comparison,
}: {
  checkout: PointCheckout;
  comparison: Comparison | null;
}) {
  const isWide = useIsWide();
  const states = listStates(point).map(({ label }) => ({ value: label, label }));
  const onChange = (observedText: string): void => editDraft({ observedText });

  return (
    <View className={isWide ? 'flex-row items-end gap-4' : 'gap-3'}>
      <View className={isWide ? 'flex-[8]' : ''}>
        {states.length > 0 ? (
          <>
            <Text variant="label">What do you see at the device?</Text>
            <ChipGroup
              label="Observed state"
              options={states}
              value={draft.observedText}
              onChange={onChange}
            />
          </>
        ) : (
          <TextField
            label="What does your instrument read?"
            size="large"
            suffix={point.units}
            keyboardType={SIGNED_NUMBER_KEYBOARD}
            maxLength={MAX_VALUE_LENGTH}
            value={draft.observedText}
            onChangeText={onChange}
          />
        )}
      </View>
      {(isWide || comparison) && (
        <View className={isWide ? 'flex-[5]' : ''}>
          {comparison && <ComparisonBanner comparison={comparison} />}
        </View>
      )}
    </View>
  );
}
