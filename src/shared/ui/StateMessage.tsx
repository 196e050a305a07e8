import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useColors } from './theme/theme';
import type { Tone } from './theme/tones';

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills its parent with an empty, no-match, error, offline or denied state. */
export function StateMessage({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: StateMessageProps) {
  return (
    <FormScrollView contentContainerClassName="grow items-center justify-center gap-4 p-6">
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="max-w-sm gap-1">
        <Text variant="heading" className="text-center text-xl">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children && <View className="flex-row flex-wrap justify-center gap-3">{children}</View>}
    </FormScrollView>
  );
}

export function LoadingState({ label = 'Loading…' }: { label?: string }) {
  return (
    <View className="flex-1 items-center justify-center gap-3 p-6">
      <ActivityIndicator size="large" color={useColors().primary} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states of a database query, and children once it has data. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError && !query.isFetching) {
    return (
      <StateMessage
        icon={CircleAlert}
        tone="destructive"
        title="Couldn’t load this"
        message="Your work is still saved on this device."
      >
        <Button label="Try again" onPress={query.refetch} />
      </StateMessage>
    );
  }
  return <LoadingState />;
}
