import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Every screen inside a project. Each tab has its own stack of them. */
export type ProjectStackParams = {
  Assistant: { controllerId: string } | undefined;
  ControllerAudit: { controllerId: string };
  Controllers: undefined;
  LiveController: { controllerId: string };
  Documents: undefined;
  DocumentViewer: { documentId: string; page: number };
  ImportConfiguration: undefined;
  ChecklistTemplates: { templateId: string } | undefined;
  ControllerDetail: { controllerId: string };
  ControllerPoints: { controllerId: string };
  GuidedInstall: { controllerId: string };
  InstallReview: undefined;
  ScanLabel: undefined;
  Overview: undefined;
  PointCheckout: { controllerId: string; pointId?: string };
  ProjectSettings: undefined;
  Team: undefined;
  PunchItem: { punchItemId: string };
  PunchList: undefined;
  Reports: undefined;
  ReportViewer: { reportId: string };
};

export type ProjectTabParams = Record<
  `${keyof ProjectStackParams}Tab`,
  NavigatorScreenParams<ProjectStackParams> | undefined
>;

export type RootStackParams = {
  Projects: undefined;
  Project: { projectId: string } & Partial<NavigatorScreenParams<ProjectTabParams>>;
  Settings: undefined;
};

export type ProjectScreenProps<Name extends keyof ProjectStackParams> = NativeStackScreenProps<
  ProjectStackParams,
  Name
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}

export function useProjectNavigation(): NativeStackNavigationProp<ProjectStackParams> {
  return useNavigation();
}

/** For switching tabs: navigate('ControllersTab'). */
export function useProjectTabNavigation(): NativeStackNavigationProp<ProjectTabParams> {
  return useNavigation();
}

export type ProjectDestination = NavigatorScreenParams<ProjectStackParams>;

/** Returns a function that opens a project from any screen, optionally with a screen on top of its overview. */
export function useOpenProject(): (projectId: string, destination?: ProjectDestination) => void {
  const navigation = useRootNavigation();
  return (projectId, destination) => {
    const routes: { name: keyof ProjectStackParams; params?: object }[] = [{ name: 'Overview' }];
    if (destination?.screen && destination.screen !== 'Overview') {
      routes.push({ name: destination.screen, params: destination.params });
    }
    // With `initial: false` in place of `state`, Back from the destination would leave the project.
    navigation.navigate(
      'Project',
      destination
        ? { projectId, screen: 'OverviewTab', params: { state: { routes } } }
        : { projectId },
      { pop: true },
    );
  };
}
