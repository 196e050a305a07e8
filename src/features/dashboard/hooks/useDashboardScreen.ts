import { format } from 'date-fns/format';
import { useMemo, useState } from 'react';

import { useControllerProgress } from '@/features/controllers';
import { useProject } from '@/features/projects';
import { useDatabaseQuery } from '@/shared/database/DatabaseContext';
import { punchItems } from '@/shared/database/schema/punch';
import { formatCount, joinDetails } from '@/shared/domain/text';
import { useIsWide } from '@/shared/ui';

import { calculateProjectTotals } from '../domain/projectTotals';
import { getPunchSummary } from '../infrastructure/punchSummaryRepository';

export function useDashboardScreen() {
  const { project, can } = useProject();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const controllersQuery = useControllerProgress();
  const today = format(new Date(), 'yyyy-MM-dd');
  const { data: punchSummary } = useDatabaseQuery({
    queryKey: ['punchSummary', project.id, today],
    tables: [punchItems],
    read: reader => getPunchSummary(reader, project.id, today),
  });
  const totals = useMemo(
    () => calculateProjectTotals(controllersQuery.data ?? []),
    [controllersQuery.data],
  );

  // Narrower headers have no room for the counts, which the summary cards repeat.
  const hasCounts = useIsWide('twoPanes') && controllersQuery.data !== undefined;
  return {
    project,
    can,
    subtitle: joinDetails(
      project.siteName,
      hasCounts && formatCount(totals.controllerCount, 'controller'),
      hasCounts && formatCount(totals.pointCount, 'point'),
    ),
    controllersQuery,
    totals,
    punchSummary,
    isMenuOpen,
    setIsMenuOpen,
  };
}
