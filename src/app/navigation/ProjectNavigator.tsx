import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { useOpenProjectTracking } from '@/features/bacnet';
import { ProjectProvider } from '@/features/projects';
import type {
  ProjectStackParams,
  ProjectTabParams,
  RootStackParams,
} from '@/shared/navigation/routes';
import { CoveredEdgeContext, useIsWide } from '@/shared/ui';

import { FocusedQueries } from './FocusedQueries';
import { PROJECT_SCREENS } from './projectScreens';
import { ProjectTabBar } from './ProjectTabBar';
import { PROJECT_TABS } from './projectTabs';

const Tabs = createBottomTabNavigator<ProjectTabParams>();
const Stack = createNativeStackNavigator<ProjectStackParams>();

/** Every tab can open every screen, so that Back returns to where the user came from. */
function TabStack({ rootScreen }: { rootScreen: keyof ProjectStackParams }) {
  const isWide = useIsWide();
  return (
    <Stack.Navigator
      initialRouteName={rootScreen}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <CoveredEdgeContext value={isWide ? 'left' : route.name === rootScreen ? 'bottom' : null}>
          <FocusedQueries>{children}</FocusedQueries>
        </CoveredEdgeContext>
      )}
    >
      {Object.entries(PROJECT_SCREENS).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof ProjectStackParams}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}

export function ProjectNavigator({ route }: NativeStackScreenProps<RootStackParams, 'Project'>) {
  const isWide = useIsWide();
  useOpenProjectTracking(route.params.projectId);
  return (
    <ProjectProvider projectId={route.params.projectId}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
        tabBar={props => <ProjectTabBar {...props} />}
      >
        {PROJECT_TABS.map(({ rootScreen }) => (
          <Tabs.Screen key={rootScreen} name={`${rootScreen}Tab`}>
            {() => <TabStack rootScreen={rootScreen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </ProjectProvider>
  );
}
