import { FlashList } from '@shopify/flash-list';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { View } from 'react-native';

import { LinkStateMessage } from '@/features/bacnet';
import { ProjectScreen } from '@/features/projects';
import type { Controller } from '@/shared/database/schema/controllers';
import { formatCount } from '@/shared/domain/text';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import { Button, Card, ErrorBanner, ProgressBar, StateMessage, Text } from '@/shared/ui';

import { AuditRowView } from '../components/AuditRowView';
import { ControllerBoundary } from '../components/ControllerBoundary';
import { useControllerAuditScreen } from '../hooks/useControllerAuditScreen';

function Audit({ controller, onBack }: { controller: Controller; onBack: () => void }) {
  const viewModel = useControllerAuditScreen(controller);
  const { link, audit, stop, rows, auditedCount, totalCount, raising, adding } = viewModel;
  const { floor } = controller;
  const findingCount = rows.filter(row => row.type === 'finding').length;
  const startButtons = (
    <>
      <Button
        label="Audit this controller"
        variant={totalCount > 0 ? 'secondary' : 'primary'}
        className="px-3"
        onPress={() => audit.run(null)}
      />
      {floor !== null && (
        <Button
          label={`Audit floor ${floor}`}
          variant="secondary"
          className="px-3"
          onPress={() => audit.run(floor)}
        />
      )}
    </>
  );

  return (
    <ProjectScreen
      title={`${controller.name} · Audit`}
      subtitle="Only reads from controllers"
      onBack={onBack}
    >
      <ErrorBanner message={audit.errorMessage ?? raising.errorMessage ?? adding.errorMessage} />
      <Card className="flex-1 gap-3 pb-2">
        {totalCount > 0 ? (
          <>
            <View className="flex-row flex-wrap items-center gap-3">
              <Text
                variant="strong"
                className="min-w-56 flex-1"
              >{`${auditedCount} of ${formatCount(totalCount, 'controller')} · ${formatCount(findingCount, 'finding')}`}</Text>
              {audit.isPending ? (
                <Button label="Stop" variant="secondary" onPress={stop} />
              ) : (
                startButtons
              )}
            </View>
            <ProgressBar
              label="Controllers audited"
              totalCount={totalCount}
              segments={[{ count: auditedCount, color: 'primary' }]}
            />
            <FlashList
              data={rows}
              getItemType={row => row.type}
              renderItem={({ item }) => <AuditRowView row={item} audit={viewModel} />}
            />
          </>
        ) : link.status === 'noWifi' || link.status === 'denied' ? (
          <LinkStateMessage link={link} deviceName={controller.name} />
        ) : (
          <StateMessage
            icon={ScanSearch}
            title="Compare the design with the device"
            message="Finds missing and extra objects, wrong names and units, faults, out-of-service points and overrides left behind."
          >
            {startButtons}
          </StateMessage>
        )}
      </Card>
    </ProjectScreen>
  );
}

export function ControllerAuditScreen({
  navigation,
  route,
}: ProjectScreenProps<'ControllerAudit'>) {
  return (
    <ControllerBoundary controllerId={route.params.controllerId} title="Audit">
      {({ controller }) => (
        <Audit key={controller.id} controller={controller} onBack={navigation.goBack} />
      )}
    </ControllerBoundary>
  );
}
