import { FlashList } from '@shopify/flash-list';
import Cable from 'lucide-react-native/icons/cable';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useControllerChecklist } from '@/features/checklists';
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
  QueryBoundary,
  StateMessage,
  Text,
  useIsWide,
} from '@/shared/ui';

import { PointSheet } from '../components/PointSheet';
import { useControllerPoints } from '../hooks/useControllerPoints';

export function ControllerPointsScreen({
  route,
  navigation,
}: ProjectScreenProps<'ControllerPoints'>) {
  const { controllerId } = route.params;
  const controller = useControllerChecklist(controllerId).data?.controller;
  const query = useControllerPoints(controllerId);
  const isEditable = useProject().can('editConfiguration') && controller !== undefined;
  const [sheet, setSheet] = useState<{ point: Point | null } | null>(null);
  const AddButton = useIsWide() ? Button : IconButton;

  return (
    <ProjectScreen
      title={joinDetails(controller?.name, 'Points')}
      subtitle={query.data && formatCount(query.data.length, 'point')}
      onBack={navigation.goBack}
      actions={
        isEditable && (
          <AddButton
            label="Add point"
            icon={Plus}
            variant="primary"
            onPress={() => setSheet({ point: null })}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {points =>
          points.length === 0 ? (
            <StateMessage
              icon={Cable}
              title="No points yet"
              message="Add this controller’s inputs and outputs by hand, or import a point list."
            />
          ) : (
            <Card className="flex-1 overflow-hidden p-0">
              <FlashList
                data={points}
                keyExtractor={point => point.id}
                renderItem={({ item }) => (
                  <PointRow
                    point={item}
                    onPress={isEditable ? () => setSheet({ point: item }) : undefined}
                  />
                )}
              />
            </Card>
          )
        }
      </QueryBoundary>
      {sheet && controller && (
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
        <Text variant="strong" numberOfLines={1}>
          {point.name}
        </Text>
        {caption !== '' && (
          <Text variant="caption" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
      {point.isProtected && <Badge label="Protected" icon={ShieldCheck} />}
      {onPress && <Icon icon={Pencil} color="muted-foreground" size={18} />}
    </Pressable>
  );
}
