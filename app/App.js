import { PortalProvider } from '@gorhom/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/queryClient';
import { AlertsProvider } from './components/alerts/AlertsProvider';
import { LiveRadarProvider } from './components/layers/LiveRadarProvider';
import { AddressUpkeep } from './components/search/AddressUpkeep';
import { CrashGuard } from './components/shared/CrashGuard';
import { GestureRoot } from './components/shared/gestures';
import { TapShield } from './components/shared/TapShield';
import { TopStrips } from './components/shared/TopStrips';
import { BrowsingProvider } from './context/BrowsingContext';
import { MapCameraProvider } from './context/MapCameraContext';
import { PlanProvider } from './context/PlanContext';
import { ThemeProvider } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import { useRecord } from './context/useRecord';
import { useFontsSettled } from './hooks/shared/useFontsSettled';
import { Screens } from './navigation/Screens';
import { ThemedNavigation } from './navigation/ThemedNavigation';
import { KeyboardProvider } from './services/keyboard';
import { settingsRecord } from './services/settings';

SplashScreen.preventAutoHideAsync();

function WhenReady({ children }) {
  const hasFonts = useFontsSettled();
  const { isLoaded } = useRecord(settingsRecord);
  return isLoaded && hasFonts ? children : null;
}

const QueryProvider = (props) => <QueryClientProvider client={queryClient} {...props} />;

// Outermost first: each may use the ones before it.
const PROVIDERS = [
  GestureRoot,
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
  AddressUpkeep,
];

export function App() {
  const content = (
    <PortalProvider>
      <Screens />
    </PortalProvider>
  );
  return PROVIDERS.reduceRight((inner, Provider) => <Provider>{inner}</Provider>, content);
}
