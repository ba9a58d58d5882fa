import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from '@/components/ErrorBoundary';
import ErrorScreen from '@/components/ErrorScreen';
import StartAgainButton from '@/components/StartAgainButton';
import ThemeProvider from '@/components/ThemeProvider';
import { AccountContext } from '@/context/AccountContext';
import { ServicesContext } from '@/context/ServicesContext';
import { useAuth } from '@/hooks/useAuth';
import { useServices } from '@/hooks/useServices';
import { useSplashScreen } from '@/hooks/useSplashScreen';
import RootNavigator from './RootNavigator';
import UnreadableSignInScreen from './unreadable-sign-in';

function AppContent() {
  const { status, account, restoreSignIn } = useAuth();
  const { reportError } = useServices();
  const isReady = useSplashScreen(status !== 'loading');

  // Stored data of an unexpected shape would fail again, so it is replaced first if the server can be reached.
  async function refetchResources() {
    account?.cache.discardEtags();
    await account?.sync.syncOnRequest();
  }

  if (!isReady) return null;
  if (status === 'unreadable') return <UnreadableSignInScreen />;
  if (status === 'failed') {
    return (
      <ErrorScreen onRetry={restoreSignIn}>
        <StartAgainButton />
      </ErrorScreen>
    );
  }
  return (
    <ErrorBoundary onError={reportError} onReset={refetchResources}>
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
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
