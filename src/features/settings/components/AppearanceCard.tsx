import { useAction } from '@/shared/react/useAction';
import { useObservableValue } from '@/shared/react/useObservableValue';
import { Card, ChipGroup, ErrorBanner, Text, type Option } from '@/shared/ui';

import type { Appearance } from '../application/AppearanceSetting';
import { useAppearanceSetting } from '../hooks/useAppearanceSetting';

const OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'Match device' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceCard() {
  const setting = useAppearanceSetting();
  const saving = useAction((appearance: Appearance) => setting.save(appearance));
  return (
    <Card className="gap-2 pb-4">
      <Text variant="heading">Appearance</Text>
      <ChipGroup
        label="Appearance"
        options={OPTIONS}
        value={useObservableValue(setting)}
        onChange={saving.run}
      />
      <ErrorBanner message={saving.errorMessage} />
    </Card>
  );
}
