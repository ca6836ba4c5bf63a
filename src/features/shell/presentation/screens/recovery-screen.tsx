import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/core/components/empty-state';
import { useStatusBarStyle } from '@/core/components/status-bar-style';
import { useServices } from '@/core/services/services-context';
import { useTheme } from '@/core/theme/theme';

import { strings } from '../../strings';

/** Replaces the whole layout after a render error. */
export function RecoveryScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactNode {
  const { colors } = useTheme();
  const statusBarStyle = useStatusBarStyle();
  const { reportError } = useServices();
  const queryClient = useQueryClient();
  const { title, message, action } = strings.crash;

  useEffect(() => {
    hideSplashScreen();
    reportError(error);
  }, [error, reportError]);

  function clearCacheAndRetry(): void {
    // A cached response may have caused the error.
    queryClient.removeQueries({
      predicate: (query) => !query.meta?.isEssential,
    });
    void retry();
  }

  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={statusBarStyle} />
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          title={title}
          message={message}
          action={{ label: action, onPress: clearCacheAndRetry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}
