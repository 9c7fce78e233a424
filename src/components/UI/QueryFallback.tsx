import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ReadFailure } from '../Recovery/ReadFailure';

interface QueryFallbackProps extends PropsWithChildren {
  query: { status: 'pending' | 'error' | 'success'; error?: unknown; refetch: () => unknown };
}

/** Renders the loading or error state of `query`, and `children` once it has succeeded. */
export function QueryFallback({ query, children }: QueryFallbackProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (query.status === 'success') return children;
  if (query.status === 'error') {
    return <ReadFailure error={query.error} onRetry={() => query.refetch()} />;
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.outline}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACE.xxl },
});
