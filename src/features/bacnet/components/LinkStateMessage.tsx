import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Platform } from 'react-native';

import { formatCount } from '@/shared/domain/text';
import { useServices } from '@/shared/platform/Services';
import { Button, LoadingState, StateMessage } from '@/shared/ui';

import { formatAddress } from '../domain/addresses';
import type { ControllerLink } from '../hooks/useControllerLink';

const ACCESS_STEPS = Platform.select({
  ios: 'Open Settings, choose Ringout, and turn on Local Network.',
  default: 'Open Settings, choose Permissions, and allow Nearby devices.',
});
const NO_DEVICES_STEPS = `Check that this is the controllers’ Wi-Fi, and the BACnet port and BBMD in Project settings.${
  Platform.OS === 'android'
    ? ' Turn off mobile data: Android may use it when Wi-Fi has no internet.'
    : ''
}`;

interface LinkStateMessageProps {
  link: ControllerLink;
  deviceName: string;
  /** How many devices answered besides this one. */
  otherDeviceCount?: number;
  onEnterAddress?: () => void;
}

/** Explains every status but `linked`, with the next step. */
export function LinkStateMessage({
  link,
  deviceName,
  otherDeviceCount,
  onEnterAddress,
}: LinkStateMessageProps) {
  const { udp } = useServices();
  const retryButton = <Button label="Try again" onPress={link.retry} />;
  switch (link.status) {
    case 'linked':
      return null;
    case 'searching':
      return <LoadingState label={`Looking for ${deviceName}…`} />;
    case 'noWifi':
      return (
        <StateMessage
          icon={WifiOff}
          title="Join the site network"
          message="Connect this device to the Wi-Fi that the controllers are on. It doesn’t need internet. Already joined? Turn off mobile data."
        />
      );
    case 'denied':
      return (
        <StateMessage
          icon={ShieldOff}
          tone="warning"
          title="Allow local network access"
          message={`Ringout needs it to talk to controllers. ${ACCESS_STEPS}`}
        >
          <Button label="Try again" variant="secondary" onPress={link.retry} />
          <Button label="Open settings" onPress={() => udp.openSettings()} />
        </StateMessage>
      );
    case 'failed':
      return (
        <StateMessage
          icon={CircleAlert}
          tone="destructive"
          title="Couldn’t search the network"
          message={link.errorMessage ?? ''}
        >
          {retryButton}
        </StateMessage>
      );
    case 'clash':
      return (
        <StateMessage
          icon={Copy}
          tone="destructive"
          title={`${link.devices.length} devices share instance ${link.devices[0]?.instance}`}
          message={`Commands are blocked until each has its own instance.\n${link.devices.map(({ address }) => formatAddress(address)).join('\n')}`}
        >
          {retryButton}
        </StateMessage>
      );
    case 'notFound':
      return (
        <StateMessage
          icon={SearchX}
          tone="warning"
          title={otherDeviceCount === 0 ? 'No devices found' : `${deviceName} didn’t answer`}
          message={
            otherDeviceCount
              ? `${formatCount(otherDeviceCount, 'other device')} did. Check its power, its wiring and its device instance.`
              : NO_DEVICES_STEPS
          }
        >
          {onEnterAddress && (
            <Button label="Enter address" variant="secondary" onPress={onEnterAddress} />
          )}
          {retryButton}
        </StateMessage>
      );
  }
}
