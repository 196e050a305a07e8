import { View, type ViewProps } from 'react-native';

import { mergeClasses } from './mergeClasses';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={mergeClasses('rounded-2xl border border-border bg-card p-5', className)}
      {...props}
    />
  );
}

/** An inset area inside a card. */
export function Panel({ className, ...props }: ViewProps) {
  return <View className={mergeClasses('rounded-xl bg-muted p-4', className)} {...props} />;
}
