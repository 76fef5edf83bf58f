import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import createThemedStyles from '../../styles/createThemedStyles';
import ErrorBoundary from './ErrorBoundary';
import RecoveryMessage from './RecoveryMessage';

function AppRecovery({ onRetry }) {
  const styles = useStyles();
  // After an error during launch, the navigator that would hide the splash screen never mounts.
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <SafeAreaView role="main" style={styles.page}>
      <RecoveryMessage onRetry={onRetry} />
    </SafeAreaView>
  );
}

/** Catches what no ScreenBoundary does. Retrying restarts the providers from the device's storage. */
export default function RecoveryBoundary({ children }) {
  return <ErrorBoundary Fallback={AppRecovery}>{children}</ErrorBoundary>;
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
