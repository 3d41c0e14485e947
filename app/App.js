import { PortalProvider } from '@gorhom/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { AlertsProvider } from './components/alerts/AlertsProvider';
import { LiveRadarProvider } from './components/layers/LiveRadarProvider';
import { CrashGuard } from './components/shared/CrashGuard';
import { TapShield } from './components/shared/TapShield';
import { TopStrips } from './components/shared/TopStrips';
import { BrowsingProvider } from './context/BrowsingContext';
import { MapCameraProvider } from './context/MapCameraContext';
import { PlanProvider } from './context/PlanContext';
import { ThemeProvider } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import { useRecord } from './context/useRecord';
import { Screens } from './navigation/Screens';
import { ThemedNavigation } from './navigation/ThemedNavigation';
import { settingsRecord } from './services/settings';
import { FONT_FILES } from './styles/type';

SplashScreen.preventAutoHideAsync();

function WhenReady({ children }) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { isLoaded } = useRecord(settingsRecord);
  return isLoaded && (hasFonts || fontError) ? children : null;
}

const QueryProvider = (props) => <QueryClientProvider client={queryClient} {...props} />;

// Outermost first: each may use the ones before it.
const PROVIDERS = [
  GestureHandlerRootView,
  TapShield,
  ToastProvider,
  SafeAreaProvider,
  KeyboardProvider,
  QueryProvider,
  WhenReady,
  ThemeProvider,
  CrashGuard,
  TopStrips,
  ThemedNavigation,
  PlanProvider,
  BrowsingProvider,
  LiveRadarProvider,
  MapCameraProvider,
  AlertsProvider,
];

export function App() {
  const content = (
    <PortalProvider>
      <Screens />
    </PortalProvider>
  );
  return PROVIDERS.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, content);
}
