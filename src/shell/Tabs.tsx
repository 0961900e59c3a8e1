import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { TabParams } from '@/screens/common/navigation';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { useIsWide } from '@/ui/theme';
import { lazyTabs } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

/** The browser's `freezeOnBlur`: a ten-year graph in another tab adds nothing to a save. */
function RestWhenHidden({ name, children }: { name: string; children: ReactNode }) {
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  return <Activity mode={isChosen ? 'visible' : 'hidden'}>{children}</Activity>;
}

export function Tabs() {
  const wide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} rail={wide} />}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarPosition: wide ? 'left' : 'bottom',
      }}
      screenLayout={
        Platform.OS === 'web'
          ? ({ route, children }) => <RestWhenHidden name={route.name}>{children}</RestWhenHidden>
          : undefined
      }
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Visits" component={lazyTabs.Visits} />
      <Tab.Screen name="Meds" component={lazyTabs.Meds} />
      <Tab.Screen name="Mood" component={lazyTabs.Mood} />
      <Tab.Screen name="More" component={lazyTabs.More} />
    </Tab.Navigator>
  );
}
