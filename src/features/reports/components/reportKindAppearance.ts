import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wrench from 'lucide-react-native/icons/wrench';

import type { ReportKind } from '../domain/reportKinds';

export const REPORT_KIND_ORDER: ReportKind[] = ['point', 'install', 'punch', 'labels'];

export const REPORT_KIND_APPEARANCE: Record<
  ReportKind,
  { icon: LucideIcon; shortLabel: string; description: string }
> = {
  point: {
    icon: ListChecks,
    shortLabel: 'Points',
    description: 'Every point with its values and result',
  },
  install: { icon: Wrench, shortLabel: 'Install', description: 'Checklists, photos and sign-offs' },
  punch: {
    icon: ClipboardList,
    shortLabel: 'Punch list',
    description: 'All items, comments and photos',
  },
  labels: { icon: QrCode, shortLabel: 'Labels', description: 'QR codes to print and scan' },
};
