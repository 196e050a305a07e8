import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueriesEnabledContext } from '@/shared/database/DatabaseContext';

/** Covered screens and other tabs stay mounted. This pauses their queries until they are focused. */
export function FocusedQueries({ children }: { children: ReactNode }) {
  return <QueriesEnabledContext value={useIsFocused()}>{children}</QueriesEnabledContext>;
}
