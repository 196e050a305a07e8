import { FlashList } from '@shopify/flash-list';
import Cable from 'lucide-react-native/icons/cable';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { NoMatchingPoints } from '@/features/bacnet';
import { ControllerBoundary, matchesPointSearch, type ControllerPoints } from '@/features/points';
import { ProjectScreen, useProject } from '@/features/projects';
import type { Point } from '@/shared/database/schema/points';
import { formatObjectIdentifier } from '@/shared/domain/objectTypes';
import { formatCount, joinDetails } from '@/shared/domain/text';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import {
  Badge,
  Button,
  Card,
  Icon,
  IconButton,
  SearchField,
  StateMessage,
  Text,
  useIsWide,
} from '@/shared/ui';

import { PointSheet } from '../components/PointSheet';

export function ControllerPointsScreen({
  route,
  navigation,
}: ProjectScreenProps<'ControllerPoints'>) {
  return (
    <ControllerBoundary controllerId={route.params.controllerId} title="Points">
      {data => <PointsEditor {...data} onBack={navigation.goBack} />}
    </ControllerBoundary>
  );
}

function PointsEditor({ controller, points, onBack }: ControllerPoints & { onBack: () => void }) {
  const isEditable = useProject().can('editConfiguration');
  const [sheet, setSheet] = useState<{ point: Point | null } | null>(null);
  const [searchText, setSearchText] = useState('');
  const shownPoints = points.filter(point => matchesPointSearch(point, searchText));
  const AddButton = useIsWide() ? Button : IconButton;

  function openNewPoint(): void {
    // searchText could hide the new point.
    setSearchText('');
    setSheet({ point: null });
  }

  return (
    <ProjectScreen
      title={joinDetails(controller.name, 'Points')}
      subtitle={formatCount(points.length, 'point')}
      onBack={onBack}
      actions={
        isEditable && (
          <AddButton label="Add point" icon={Plus} variant="primary" onPress={openNewPoint} />
        )
      }
    >
      {points.length === 0 ? (
        <StateMessage
          icon={Cable}
          title="No points yet"
          message="Add this controller’s inputs and outputs by hand, or import a point list."
        >
          {isEditable && (
            <Button
              label="Add the first point"
              icon={Plus}
              variant="secondary"
              onPress={openNewPoint}
            />
          )}
        </StateMessage>
      ) : (
        <>
          <SearchField label="Search points" value={searchText} onChange={setSearchText} />
          <Card className="flex-1 overflow-hidden p-0">
            {shownPoints.length === 0 ? (
              <NoMatchingPoints onShowAll={() => setSearchText('')} />
            ) : (
              <FlashList
                data={shownPoints}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                keyExtractor={point => point.id}
                renderItem={({ item }) => (
                  <PointRow
                    point={item}
                    onPress={isEditable ? () => setSheet({ point: item }) : undefined}
                  />
                )}
              />
            )}
          </Card>
        </>
      )}
      {sheet && (
        <PointSheet controller={controller} point={sheet.point} onClose={() => setSheet(null)} />
      )}
    </ProjectScreen>
  );
}

function PointRow({ point, onPress }: { point: Point; onPress?: () => void }) {
  const caption = joinDetails(point.description, point.terminal, point.signalType, point.units);
  return (
    <Pressable
      role="button"
      aria-label={`Edit ${point.name}`}
      disabled={!onPress}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 border-b border-border px-5 py-2 active:opacity-70"
    >
      <Text variant="mono" tone="muted" className="min-w-14">
        {formatObjectIdentifier(point)}
      </Text>
      <View className="flex-1">
        <Text variant="strong">{point.name}</Text>
        {caption !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
      {point.isProtected && <Badge label="Protected" icon={ShieldCheck} />}
      {onPress && <Icon icon={Pencil} color="muted-foreground" size={18} />}
    </Pressable>
  );
}
