import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useCommandRecordQueue } from '@/features/bacnet';
import { ProjectsScreen } from '@/features/projects/screens/ProjectsScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import type { RootStackParams } from '@/shared/navigation/routes';
import { useActiveColorScheme, useColors } from '@/shared/ui';

import { FocusedQueries } from './FocusedQueries';
import { ProjectNavigator } from './ProjectNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  useCommandRecordQueue();
  const { background, card, border, primary } = useColors();
  const dark = useActiveColorScheme() === 'dark';
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background, card, border, primary },
  };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <FocusedQueries>{children}</FocusedQueries>}
      >
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen
          name="Project"
          component={ProjectNavigator}
          getId={({ params }) => params.projectId}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
