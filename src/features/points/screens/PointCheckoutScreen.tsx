import List from 'lucide-react-native/icons/list';
import ListX from 'lucide-react-native/icons/list-x';
import Plus from 'lucide-react-native/icons/plus';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { HeldCommandBanner } from '@/features/bacnet';
import { usePaneLayout } from '@/features/checklists';
import { ProjectScreen, useProject } from '@/features/projects';
import type { Point } from '@/shared/database/schema/points';
import { joinDetails } from '@/shared/domain/text';
import { useProjectNavigation, type ProjectScreenProps } from '@/shared/navigation/routes';
import { useHardwareBack } from '@/shared/navigation/useHardwareBack';
import { Button, IconButton, StateMessage, useIsWide } from '@/shared/ui';

import { CheckoutLinkBadge } from '../components/CheckoutLinkBadge';
import { CheckoutProgress } from '../components/CheckoutProgress';
import { ControllerBoundary } from '../components/ControllerBoundary';
import { LeaveConfirmation } from '../components/LeaveConfirmation';
import { PointListCard } from '../components/PointListCard';
import { PointPane } from '../components/PointPane';
import { findNextPoint } from '../domain/pointFilter';
import { usePointCheckoutScreen } from '../hooks/usePointCheckoutScreen';
import type { ControllerPoints } from '../infrastructure/pointRepository';

function Checkout({ data, firstPoint }: { data: ControllerPoints; firstPoint: Point }) {
  const navigation = useProjectNavigation();
  const checkout = usePointCheckoutScreen(data, firstPoint);
  const { controller, points, point, commands } = checkout;
  const isWide = useIsWide();
  const layout = usePaneLayout();
  const hasTwoPanes = layout === 'sideBySide';
  const isStacked = layout === 'stacked';
  const isListPinned = layout !== 'single';
  const AuditButton = hasTwoPanes ? Button : IconButton;
  const [isListOpen, setIsListOpen] = useState(false);
  const isListOnly = isListOpen && !isListPinned;
  const closeList = useCallback(() => setIsListOpen(false), []);
  // The keyboard scrolls the point's title out of view.
  const narrowSubtitle = checkout.isKeyboardOpen
    ? point.name
    : `Point ${points.indexOf(point) + 1} of ${points.length}`;
  useHardwareBack(isListOnly, closeList);

  return (
    <ProjectScreen
      title={hasTwoPanes ? `${controller.name} · Point checkout` : controller.name}
      subtitle={
        isWide
          ? joinDetails(`Device ${controller.deviceInstance}`, controller.location)
          : narrowSubtitle
      }
      onBack={isListOnly ? closeList : navigation.goBack}
      status={<CheckoutLinkBadge checkout={checkout} />}
      actions={
        <>
          <AuditButton
            label="Audit controller"
            icon={ScanSearch}
            variant="secondary"
            onPress={() => navigation.navigate('ControllerAudit', { controllerId: controller.id })}
          />
          {!isListPinned && (
            <IconButton
              label="All points"
              icon={List}
              variant={isListOpen ? 'primary' : 'secondary'}
              onPress={() => setIsListOpen(!isListOpen)}
            />
          )}
        </>
      }
    >
      {!checkout.isKeyboardOpen && <HeldCommandBanner commands={commands} />}
      {!isListPinned && !isListOpen && (
        <CheckoutProgress points={points} labelLength={isWide ? 'short' : 'none'} />
      )}
      <View className={isStacked ? 'flex-1 gap-4' : 'flex-1 flex-row gap-4'}>
        {(isListPinned || isListOpen) && (
          <PointListCard
            checkout={checkout}
            className={hasTwoPanes ? 'w-1/3' : isStacked ? 'h-2/5' : 'flex-1'}
            onChosen={closeList}
          />
        )}
        {!isListOnly && <PointPane key={point.id} checkout={checkout} />}
      </View>
      <LeaveConfirmation checkout={checkout} />
    </ProjectScreen>
  );
}

export function PointCheckoutScreen({ navigation, route }: ProjectScreenProps<'PointCheckout'>) {
  const { controllerId, pointId } = route.params;
  const { can } = useProject();
  return (
    <ControllerBoundary controllerId={controllerId} title="Point checkout">
      {data => {
        const { controller, points } = data;
        const firstPoint =
          points.find(({ id }) => id === pointId) ??
          findNextPoint(points, 'all') ??
          findNextPoint(points, 'failed') ??
          points[0];
        return firstPoint ? (
          <Checkout key={`${controllerId} ${pointId}`} data={data} firstPoint={firstPoint} />
        ) : (
          <ProjectScreen title={controller.name} onBack={navigation.goBack}>
            <StateMessage
              icon={ListX}
              title="No points yet"
              message="Import its point list. With no export, a lead can add the device’s own objects from an audit."
            >
              {can('editConfiguration') && (
                <Button
                  label="Add by hand"
                  icon={Plus}
                  variant="secondary"
                  onPress={() => navigation.navigate('ControllerPoints', { controllerId })}
                />
              )}
              <Button
                label="Audit controller"
                icon={ScanSearch}
                onPress={() => navigation.navigate('ControllerAudit', { controllerId })}
              />
            </StateMessage>
          </ProjectScreen>
        );
      }}
    </ControllerBoundary>
  );
}
