import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState } from 'react';
import { View } from 'react-native';

import { ProjectScreen } from '@/features/projects';
import type { Controller } from '@/shared/database/schema/controllers';
import { joinDetails } from '@/shared/domain/text';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import { useHardwareBack } from '@/shared/navigation/useHardwareBack';
import {
  Button,
  Card,
  ChipGroup,
  ErrorBanner,
  IconButton,
  QueryBoundary,
  useIsWide,
} from '@/shared/ui';

import { AddressSheet } from '../components/AddressSheet';
import { ControllerNotFound } from '../components/ControllerNotFound';
import { DeviceList } from '../components/DeviceList';
import { HeldCommandBanner } from '../components/HeldCommandBanner';
import { LinkBadge } from '../components/LinkBadge';
import { LinkStateMessage } from '../components/LinkStateMessage';
import { LivePointList } from '../components/LivePointList';
import { formatAddress } from '../domain/addresses';
import { isDeviceSilent } from '../domain/readings';
import { useLiveControllerScreen, useProjectControllers } from '../hooks/useLiveControllerScreen';

export function LiveControllerScreen({ route, navigation }: ProjectScreenProps<'LiveController'>) {
  const query = useProjectControllers();
  const controller = query.data?.find(({ id }) => id === route.params.controllerId);
  if (query.data && controller) {
    return (
      <LiveController
        key={controller.id}
        controllers={query.data}
        initialInstance={controller.deviceInstance}
        onAudit={controllerId => navigation.navigate('ControllerAudit', { controllerId })}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <ProjectScreen title="Live controller" onBack={navigation.goBack}>
      <QueryBoundary query={query}>{() => <ControllerNotFound />}</QueryBoundary>
    </ProjectScreen>
  );
}

interface LiveControllerProps {
  controllers: Controller[];
  initialInstance: number;
  onAudit: (controllerId: string) => void;
  onBack: () => void;
}

function LiveController({ controllers, initialInstance, onAudit, onBack }: LiveControllerProps) {
  const model = useLiveControllerScreen(controllers, initialInstance);
  const { controller, instance, link, discovery, deviceRows } = model;
  const hasTwoPanes = useIsWide('twoPanes');
  const [pane, setPane] = useState<'points' | 'devices'>('points');
  const [isEnteringAddress, setIsEnteringAddress] = useState(false);
  const deviceName = controller?.name ?? `Device ${instance}`;
  const hasDevices = deviceRows.length > 0;
  const showsDevices = hasDevices && (hasTwoPanes || pane === 'devices');
  const AuditButton = hasTwoPanes ? Button : IconButton;
  useHardwareBack(showsDevices && !hasTwoPanes, () => setPane('points'));

  return (
    <ProjectScreen
      title={`${deviceName} · Live`}
      subtitle={joinDetails(
        controller ? `Device ${instance}` : 'Not in project',
        hasTwoPanes && link.connection && formatAddress(link.connection.device.address),
      )}
      onBack={onBack}
      status={
        <LinkBadge
          status={link.status}
          isSilent={isDeviceSilent(model.allRows.map(row => row.reading))}
        />
      }
      actions={
        controller && (
          <AuditButton
            label="Audit controller"
            icon={ScanSearch}
            variant="secondary"
            onPress={() => onAudit(controller.id)}
          />
        )
      }
    >
      <HeldCommandBanner commands={model.commands} />
      <ErrorBanner message={model.toggleProtection.errorMessage} />
      {!hasTwoPanes && hasDevices && (
        <ChipGroup
          label="Show"
          options={
            [
              { value: 'points', label: 'Points' },
              { value: 'devices', label: `Devices (${deviceRows.length})` },
            ] as const
          }
          value={pane}
          onChange={setPane}
        />
      )}
      <View className="flex-1 flex-row gap-4">
        {showsDevices && (
          <DeviceList
            rows={deviceRows}
            selectedInstance={instance}
            isSearching={discovery.status === 'searching'}
            className={hasTwoPanes ? 'w-72' : 'flex-1'}
            onSelect={selectedInstance => {
              model.selectInstance(selectedInstance);
              setPane('points');
            }}
            onSearch={discovery.retry}
            onEnterAddress={() => setIsEnteringAddress(true)}
          />
        )}
        {(hasTwoPanes || !showsDevices) && (
          <Card className="flex-1 overflow-hidden p-0">
            {link.status === 'linked' ? (
              <QueryBoundary query={model.pointsQuery}>
                {() => <LivePointList model={model} />}
              </QueryBoundary>
            ) : (
              <LinkStateMessage
                link={link}
                deviceName={deviceName}
                otherDeviceCount={deviceRows.length}
                onEnterAddress={() => setIsEnteringAddress(true)}
              />
            )}
          </Card>
        )}
      </View>
      {isEnteringAddress && (
        <AddressSheet
          defaultPort={discovery.port}
          onSubmit={discovery.addAddress}
          onClose={() => setIsEnteringAddress(false)}
        />
      )}
    </ProjectScreen>
  );
}
