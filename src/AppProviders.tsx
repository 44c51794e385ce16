import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './api/queryClient';
import { DoubleTapBlocker } from './components/DoubleTapBlocker';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { i18n } from './i18n';
import type { Services } from './services';
import { ServicesContext } from './services/ServicesContext';
import { createStyles, ThemeProvider, useTheme } from './theme';

function RootView({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ErrorBoundary>{children}</ErrorBoundary>
          <ToastHost />
          <DoubleTapBlocker />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <RootView>{children}</RootView>
          </ThemeProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
