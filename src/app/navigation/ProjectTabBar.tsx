import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Settings from 'lucide-react-native/icons/settings';
import { Pressable, ScrollView, View } from 'react-native';

import type { ProjectDestination } from '@/shared/navigation/routes';
import { Icon, Logo, mergeClasses, Text, useIsWide } from '@/shared/ui';

import { PROJECT_TABS } from './projectTabs';

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ label, icon, isSelected, onPress }: TabButtonProps) {
  const isWide = useIsWide();
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'items-center justify-center rounded-xl active:opacity-70',
        isWide ? 'h-16 w-20' : 'h-14 flex-auto',
        isWide && isSelected && 'bg-accent',
      )}
    >
      <View className={mergeClasses('rounded-full px-3 py-1', isSelected && 'bg-accent')}>
        <Icon icon={icon} size={22} color={isSelected ? 'accent-foreground' : 'muted-foreground'} />
      </View>
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        className={mergeClasses(
          isWide ? 'text-xs' : 'text-[11px] leading-4',
          isSelected ? 'font-semibold text-accent-foreground' : 'font-medium text-muted-foreground',
        )}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Until a tab's stack first changes, its state is only in the params that useOpenProject passed. */
function getFocusedScreenName(tabRoute: Route<string>): string | undefined {
  const params = tabRoute.params as ProjectDestination | undefined;
  return getFocusedRouteNameFromRoute(tabRoute) ?? params?.state?.routes.at(-1)?.name;
}

/** A rail in wide windows. In narrow ones, bottom tabs that give way to any pushed screen. */
export function ProjectTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isWide = useIsWide();
  const buttons = state.routes.map((route, index) => {
    const tab = PROJECT_TABS[index];
    function selectTab(): void {
      // The tab's stack listens for tabPress, and pops to its root when the tab is already selected.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (index !== state.index) {
        navigation.navigate(route.name);
      }
    }
    return (
      tab && (
        <TabButton
          key={route.key}
          label={tab.label}
          icon={tab.icon}
          isSelected={index === state.index}
          onPress={selectTab}
        />
      )
    );
  });

  if (isWide) {
    return (
      <View
        className="border-r border-border bg-card"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
      >
        <ScrollView role="tablist" contentContainerClassName="w-24 grow items-center gap-1 py-4">
          <View className="mb-3">
            <Logo />
          </View>
          {buttons}
          <View className="flex-1" />
          <TabButton
            label="Settings"
            icon={Settings}
            isSelected={false}
            onPress={() => navigation.navigate('Settings')}
          />
        </ScrollView>
      </View>
    );
  }

  const selectedRoute = state.routes[state.index];
  const focusedScreen = selectedRoute && getFocusedScreenName(selectedRoute);
  if (focusedScreen && focusedScreen !== PROJECT_TABS[state.index]?.rootScreen) {
    return null;
  }
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1 pt-1"
      style={{ paddingBottom: insets.bottom + 4 }}
    >
      {buttons}
    </View>
  );
}
