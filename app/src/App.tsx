import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { queryClient } from './api/cache';
import { restoreForFirstDraw } from './api/session';
import { ErrorBoundary } from './components/ErrorBoundary';
import { useOverlays } from './components/overlays';
import { lazyComponent } from './navigation/lazyComponent';
import { Navigation } from './navigation/Navigation';
import { GestureRoot } from './platform/GestureRoot';
import { startBackgroundWork } from './start';
import { ThemeProvider } from './theme/theme';

const OverlayHost = lazyComponent(() => import('./components/OverlayHost'));

function Screens(): ReactNode {
  const hasOverlay = useOverlays(({ toast, question }) =>
    Boolean(toast ?? question),
  );
  return (
    <>
      <Navigation />
      {hasOverlay && <OverlayHost />}
    </>
  );
}

/** Nothing is drawn until the cache is read, so the first frame already has the figures. */
const RestoredScreens = lazyComponent(async () => {
  await restoreForFirstDraw();
  return { default: Screens };
});

startBackgroundWork();

export function App(): ReactNode {
  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ErrorBoundary>
              <RestoredScreens />
            </ErrorBoundary>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
