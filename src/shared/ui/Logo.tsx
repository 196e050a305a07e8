import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { View } from 'react-native';

import { Icon } from './Icon';

export function Logo({ size = 44 }: { size?: number }) {
  return (
    <View
      className="items-center justify-center bg-primary-solid"
      style={{ width: size, height: size, borderRadius: size * 0.27 }}
    >
      <Icon icon={CircleCheckBig} color="solid-foreground" size={size * 0.55} />
    </View>
  );
}
