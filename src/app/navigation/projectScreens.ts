import type { ComponentType } from 'react';

import { LiveControllerScreen } from '@/features/bacnet/screens/LiveControllerScreen';
import { ControllersScreen } from '@/features/controllers/screens/ControllersScreen';
import { DashboardScreen } from '@/features/dashboard/screens/DashboardScreen';
import { PointCheckoutScreen } from '@/features/points/screens/PointCheckoutScreen';
import type { ProjectScreenProps, ProjectStackParams } from '@/shared/navigation/routes';

export const PROJECT_SCREENS: {
  [Name in keyof ProjectStackParams]: ComponentType<ProjectScreenProps<Name>>;
} = {
  Controllers: ControllersScreen,
  LiveController: LiveControllerScreen,
  Overview: DashboardScreen,
  PointCheckout: PointCheckoutScreen,
};
