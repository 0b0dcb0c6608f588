import { isLiquidGlassAvailable } from 'expo-glass-effect';
import { DarkTheme, Stack, ThemeProvider, type NativeStackNavigationOptions, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors } from '@/theme';

import { useAppContext } from './appContext';
import { Toasts } from './Toasts';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.text,
    background: colors.canvas,
    card: colors.panel,
    text: colors.text,
  },
};

const PAGE_OPTIONS: NativeStackNavigationOptions = {
  headerLargeTitleEnabled: true,
  headerLargeStyle: { backgroundColor: 'transparent' },
  // Before iOS 26, a bar with a large title has no background when content scrolls under it.
  headerBlurEffect: isLiquidGlassAvailable() ? undefined : 'systemChromeMaterialDark',
};
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  contentStyle: { backgroundColor: colors.panel },
};

export function RootLayout() {
  const { Wrapper, renderHeader } = useAppContext();
  return (
    <Wrapper>
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <ThemeProvider value={NAVIGATION_THEME}>
          <Stack
            screenOptions={{ header: renderHeader, headerBackButtonDisplayMode: 'minimal', headerShadowVisible: false }}
          >
            <Stack.Screen name="index" options={{ ...PAGE_OPTIONS, title: 'Connections' }} />
            <Stack.Screen name="profile" options={SHEET_OPTIONS} />
            <Stack.Screen name="detect" options={SHEET_OPTIONS} />
            <Stack.Screen name="pair" options={SHEET_OPTIONS} />
            <Stack.Screen name="preflight" options={{ ...PAGE_OPTIONS, title: 'Preflight' }} />
            <Stack.Screen
              name="tracking"
              options={{ title: 'Viewfinder', headerShown: false, gestureEnabled: false, autoHideHomeIndicator: true }}
            />
            <Stack.Screen name="takes" options={{ ...PAGE_OPTIONS, title: 'Takes' }} />
            <Stack.Screen name="rename" options={SHEET_OPTIONS} />
            <Stack.Screen name="help" options={{ ...PAGE_OPTIONS, title: 'Help' }} />
            <Stack.Screen name="+not-found" options={{ ...PAGE_OPTIONS, title: 'Not Found' }} />
          </Stack>
        </ThemeProvider>
        <Toasts />
      </GestureHandlerRootView>
    </Wrapper>
  );
}
