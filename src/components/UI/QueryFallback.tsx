import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { EmptyMessage } from './EmptyMessage';

interface QueryFallbackProps extends PropsWithChildren {
  query: { status: 'pending' | 'error' | 'success'; refetch: () => unknown };
}

/** Renders the loading or error state of `query`, and `children` once it has succeeded. */
export function QueryFallback({ query, children }: QueryFallbackProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (query.status === 'success') return children;
  if (query.status === 'error') {
    return (
      <EmptyMessage
        icon="alert-circle-outline"
        message={t('common.loadFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => query.refetch() }}
      />
    );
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
