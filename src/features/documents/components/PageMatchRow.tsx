import { Pressable, View } from 'react-native';

import { Badge, Text } from '@/shared/ui';

import type { PageMatch } from '../domain/textSearch';

export function PageMatchRow({ match, onOpen }: { match: PageMatch; onOpen: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={onOpen}
      className="mb-2 gap-1.5 rounded-2xl border border-border bg-card p-4 active:opacity-70"
    >
      <View className="flex-row items-center gap-3">
        <Text variant="label" numberOfLines={2} className="flex-1 font-semibold">
          {match.title}
        </Text>
        <Badge label={`Page ${match.page}`} tone="primary" />
      </View>
      <Text variant="caption">
        {match.snippet.map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} className="bg-warning-muted font-semibold text-sm">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Pressable>
  );
}
