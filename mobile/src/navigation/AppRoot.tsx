import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../components/ui/ToastHost';
import { sizes } from '../constants/theme';
import { AuthGate } from './AuthGate';
import { ErrorBoundary } from './ErrorBoundary';
import { darkNavigationTheme, lightNavigationTheme } from './navigationTheme';

const FONTS = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

export function AppRoot() {
  const theme = useColorScheme() === 'dark' ? darkNavigationTheme : lightNavigationTheme;
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <View role="main" style={styles.column}>
          <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
            <ErrorBoundary>
              <AuthGate />
            </ErrorBoundary>
            <ToastHost />
          </NavigationContainer>
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxColumnWidth,
    overflow: 'hidden',
  },
});
