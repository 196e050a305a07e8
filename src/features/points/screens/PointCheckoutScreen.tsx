import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { ProjectScreen } from '@/features/projects';
import type { ProjectScreenProps } from '@/shared/navigation/routes';
import { Button, Card, ErrorBanner, QueryBoundary, Text, TextField, useIsWide } from '@/shared/ui';

import { CHECK_STATUS_LABELS, type Verdict } from '../domain/verdict';
import { usePointCheckoutScreen } from '../hooks/usePointCheckoutScreen';

export function PointCheckoutScreen({ navigation, route }: ProjectScreenProps<'PointCheckout'>) {
  const { query, point, selectPoint, recording, canRecord } = usePointCheckoutScreen(
    route.params.controllerId,
    route.params.pointId,
  );
  const isWide = useIsWide('twoPanes');
  const [reading, setReading] = useState('');

  function record(checkStatus: Verdict['checkStatus']): void {
    if (point) {
      recording.run({ point, verdict: { checkStatus, observedValue: reading.trim() || null } });
      setReading('');
    }
  }

  return (
    <ProjectScreen
      title={`${query.data?.controller.name ?? ''} · Point checkout`}
      onBack={navigation.goBack}
    >
      <QueryBoundary query={query}>
        {data => (
          <View className="flex-1 flex-row gap-4">
            {isWide && (
              <Card className="w-96">
                <FlashList
                  data={data?.points}
                  renderItem={({ item }) => (
                    <Pressable
                      role="button"
                      className="min-h-12 justify-center"
                      onPress={() => selectPoint(item.id)}
                    >
                      <Text>{`${item.name}, ${CHECK_STATUS_LABELS[item.checkStatus]}`}</Text>
                    </Pressable>
                  )}
                />
              </Card>
            )}
            <Card className="flex-1 gap-4">
              <Text variant="title">{point?.description ?? point?.name}</Text>
              <TextField
                label="What does your instrument read?"
                size="large"
                suffix={point?.units}
                value={reading}
                onChangeText={setReading}
              />
              <ErrorBanner message={recording.errorMessage} />
              {canRecord && (
                <View className="mt-auto flex-row gap-3">
                  <Button
                    label="Fail"
                    icon={X}
                    variant="destructiveOutline"
                    size="large"
                    className="flex-1"
                    onPress={() => record('fail')}
                  />
                  <Button
                    label="Pass"
                    icon={Check}
                    variant="success"
                    size="large"
                    className="flex-1"
                    onPress={() => record('pass')}
                  />
                </View>
              )}
            </Card>
          </View>
        )}
      </QueryBoundary>
    </ProjectScreen>
  );
}
