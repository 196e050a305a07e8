import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Cpu from 'lucide-react-native/icons/cpu';
import FileCheck from 'lucide-react-native/icons/file-check';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import type { ProjectStackParams } from '@/shared/navigation/routes';

interface ProjectTab {
  rootScreen: keyof ProjectStackParams;
  label: string;
  icon: LucideIcon;
}

export const PROJECT_TABS: ProjectTab[] = [
  { rootScreen: 'Overview', label: 'Overview', icon: LayoutDashboard },
  { rootScreen: 'Controllers', label: 'Controllers', icon: Cpu },
  { rootScreen: 'PunchList', label: 'Punch list', icon: ClipboardList },
  { rootScreen: 'Documents', label: 'Documents', icon: BookOpen },
  { rootScreen: 'Assistant', label: 'Assistant', icon: MessageSquareText },
  { rootScreen: 'Reports', label: 'Reports', icon: FileCheck },
];
