import type { LucideIcon } from 'lucide-react-native';
import Cpu from 'lucide-react-native/icons/cpu';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';

import type { ProjectStackParams } from '@/shared/navigation/routes';

interface ProjectTab {
  rootScreen: keyof ProjectStackParams;
  label: string;
  icon: LucideIcon;
}

export const PROJECT_TABS: ProjectTab[] = [
  { rootScreen: 'Overview', label: 'Overview', icon: LayoutDashboard },
  { rootScreen: 'Controllers', label: 'Controllers', icon: Cpu },
];
