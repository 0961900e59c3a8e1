import {
  DefaultTheme,
  type InitialState,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { OpenDiaryReminders } from '@/screens/reminders/OpenDiaryReminders';
import type { StackParams } from '@/screens/common/navigation';
import { useTheme } from '@/ui/theme';
import { preloadWhenIdle, stackScreens } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

// Gives the browser's Back button a history whose every entry has the same address, so that
// nothing about the diary reaches the address bar and the app runs under any path.
const browserHistory: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => location.pathname,
  getStateFromPath: () => undefined,
};

/** Where the person was, kept across a lock. */
export interface Bookmark {
  read(): InitialState | undefined;
  keep(state: InitialState | undefined): void;
}

export function Navigation({ bookmark }: { bookmark: Bookmark }) {
  const { colors, dark } = useTheme();
  const [initialState] = useState(() => bookmark.read());
  useEffect(() => {
    const preloading = new AbortController();
    void preloadWhenIdle(preloading.signal);
    return () => preloading.abort();
  }, []);

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.bg } }}
      linking={browserHistory}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onStateChange={(state) => bookmark.keep(state)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {[...stackScreens].map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
      <OpenDiaryReminders />
    </NavigationContainer>
  );
}
