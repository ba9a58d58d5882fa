import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from '@/components/ErrorBoundary';
import ThemeProvider from '@/components/ThemeProvider';
import ToastHost from '@/components/ToastHost';
import { AccountContext } from '@/context/AccountContext';
import { ServicesContext } from '@/context/ServicesContext';
import { useAuth } from '@/hooks/useAuth';
import { useSplashScreen } from '@/hooks/useSplashScreen';
import RootNavigator from './RootNavigator';
import UnreadableSignInScreen from './unreadable-sign-in';

function AppContent() {
  const { status, account } = useAuth();
  const isReady = useSplashScreen(status !== 'loading');

  if (!isReady) return null;
  if (status === 'unreadable') return <UnreadableSignInScreen />;
  return (
    // Stored data of an unexpected shape would fail again, so a reset refetches it.
    <ErrorBoundary onReset={() => account?.cache.discardResources()}>
      <AccountContext value={account}>
        <RootNavigator key={status} isSignedIn={status === 'signedIn'} />
      </AccountContext>
    </ErrorBoundary>
  );
}

export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <AppContent />
            <ToastHost />
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
