import ScanLine from 'lucide-react-native/icons/scan-line';

import { useProjectNavigation } from '@/shared/navigation/routes';
import { Button, IconButton, useIsWide } from '@/shared/ui';

export function ScanLabelButton() {
  const navigation = useProjectNavigation();
  const ScanButton = useIsWide() ? Button : IconButton;
  return (
    <ScanButton
      label="Scan label"
      icon={ScanLine}
      variant="secondary"
      onPress={() => navigation.navigate('ScanLabel')}
    />
  );
}
