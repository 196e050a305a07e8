import type { ComponentType } from 'react';

import { LiveControllerScreen } from '@/features/bacnet/screens/LiveControllerScreen';
import { AssistantScreen } from '@/features/assistant/screens/AssistantScreen';
import { ImportConfigurationScreen } from '@/features/configuration/screens/ImportConfigurationScreen';
import { GuidedInstallScreen } from '@/features/checklists/screens/GuidedInstallScreen';
import { TemplatesScreen } from '@/features/checklists/screens/TemplatesScreen';
import { ControllerDetailScreen } from '@/features/controllers/screens/ControllerDetailScreen';
import { ControllerPointsScreen } from '@/features/controllers/screens/ControllerPointsScreen';
import { ControllersScreen } from '@/features/controllers/screens/ControllersScreen';
import { InstallReviewScreen } from '@/features/controllers/screens/InstallReviewScreen';
import { ScanLabelScreen } from '@/features/controllers/screens/ScanLabelScreen';
import { DashboardScreen } from '@/features/dashboard/screens/DashboardScreen';
import { DocumentsScreen } from '@/features/documents/screens/DocumentsScreen';
import { DocumentViewerScreen } from '@/features/documents/screens/DocumentViewerScreen';
import { ControllerAuditScreen } from '@/features/points/screens/ControllerAuditScreen';
import { PointCheckoutScreen } from '@/features/points/screens/PointCheckoutScreen';
import { ProjectSettingsScreen } from '@/features/projects/screens/ProjectSettingsScreen';
import { TeamScreen } from '@/features/team/screens/TeamScreen';
import { PunchItemScreen } from '@/features/punch/screens/PunchItemScreen';
import { PunchListScreen } from '@/features/punch/screens/PunchListScreen';
import { ReportsScreen } from '@/features/reports/screens/ReportsScreen';
import { ReportViewerScreen } from '@/features/reports/screens/ReportViewerScreen';
import type { ProjectScreenProps, ProjectStackParams } from '@/shared/navigation/routes';

export const PROJECT_SCREENS: {
  [Name in keyof ProjectStackParams]: ComponentType<ProjectScreenProps<Name>>;
} = {
  Assistant: AssistantScreen,
  ControllerAudit: ControllerAuditScreen,
  Controllers: ControllersScreen,
  LiveController: LiveControllerScreen,
  Documents: DocumentsScreen,
  DocumentViewer: DocumentViewerScreen,
  ImportConfiguration: ImportConfigurationScreen,
  ChecklistTemplates: TemplatesScreen,
  ControllerDetail: ControllerDetailScreen,
  ControllerPoints: ControllerPointsScreen,
  GuidedInstall: GuidedInstallScreen,
  InstallReview: InstallReviewScreen,
  ScanLabel: ScanLabelScreen,
  Overview: DashboardScreen,
  PointCheckout: PointCheckoutScreen,
  ProjectSettings: ProjectSettingsScreen,
  Team: TeamScreen,
  PunchItem: PunchItemScreen,
  PunchList: PunchListScreen,
  Reports: ReportsScreen,
  ReportViewer: ReportViewerScreen,
};
