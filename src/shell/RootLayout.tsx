import { isLiquidGlassAvailable } from 'expo-glass-effect';
import { DarkTheme, Stack, ThemeProvider, type NativeStackNavigationOptions, type Theme } from 'expo-router';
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

const COMMON_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  statusBarStyle: 'light',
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
const TRACKING_OPTIONS: NativeStackNavigationOptions = {
  title: 'Viewfinder',
  headerShown: false,
  gestureEnabled: false,
  autoHideHomeIndicator: true,
  // Its white text has no background, so a bright picture would make it unreadable.
  statusBarHidden: true,
};

export function RootLayout() {
  const { Wrapper, renderHeader } = useAppContext();
  return (
    <Wrapper>
      <GestureHandlerRootView>
        <ThemeProvider value={NAVIGATION_THEME}>
          <Stack screenOptions={{ ...COMMON_OPTIONS, header: renderHeader }}>
            <Stack.Screen name="index" options={{ ...PAGE_OPTIONS, title: 'Connections' }} />
            <Stack.Screen name="profile" options={SHEET_OPTIONS} />
            <Stack.Screen name="detect" options={SHEET_OPTIONS} />
            <Stack.Screen name="pair" options={SHEET_OPTIONS} />
            <Stack.Screen name="preflight" options={{ ...PAGE_OPTIONS, title: 'Preflight' }} />
            <Stack.Screen name="tracking" options={TRACKING_OPTIONS} />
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
