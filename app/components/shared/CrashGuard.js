import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { queryClient } from '../../api/queryClient';
import { useTheme } from '../../context/ThemeContext';
import { TriangleAlertIcon } from '../../styles/icons';
import { EmptyState } from './EmptyState';

/** Stands in for its children when they fail to draw. Retry starts them again from what is stored. */
export function CrashGuard({ children }) {
  return (
    <ErrorBoundary
      FallbackComponent={Crashed}
      // A failure at launch would otherwise stay behind the splash.
      onError={() => SplashScreen.hide()}
      // A reply that is still held may be what failed.
      onReset={() => queryClient.removeQueries()}
    >
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ resetErrorBoundary }) {
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.page}>
      <EmptyState
        icon={TriangleAlertIcon}
        title="Something went wrong"
        action={{ title: 'Retry', onPress: () => resetErrorBoundary() }}
      >
        Your searches and saved histories are safe.
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center' } });
