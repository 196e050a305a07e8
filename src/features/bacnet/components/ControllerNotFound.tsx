import Cpu from 'lucide-react-native/icons/cpu';

import { StateMessage } from '@/shared/ui';

export function ControllerNotFound() {
  return (
    <StateMessage
      icon={Cpu}
      tone="neutral"
      title="Controller not found"
      message="It was deleted from the project, or hasn’t synced to this device yet. Go back and choose another."
    />
  );
}
