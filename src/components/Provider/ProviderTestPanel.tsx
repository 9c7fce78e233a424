import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { ProviderStatus } from '../../rules/organising/failurePolicy';
import type { TestResult } from '../../types/aiError';
import { NoticeBanner } from '../UI/NoticeBanner';
import { PillButton } from '../UI/PillButton';
import { WrappingRow } from '../UI/WrappingRow';
import { KeyStatusTag } from './KeyStatusTag';
import { TestResultBanner } from './TestResultBanner';

interface ProviderTestPanelProps {
  /** Null for values that are neither saved nor tested. */
  status: ProviderStatus | null;
  result: TestResult | null;
  isSaved: boolean;
  isRunning: boolean;
  onTest: () => void;
}

export function ProviderTestPanel(props: ProviderTestPanelProps) {
  const { status, result, isSaved, isRunning, onTest } = props;
  const { t } = useTranslation();
  const pauseReason = result || isRunning ? null : status?.aiPauseReason;

  return (
    <View style={styles.panel}>
      <WrappingRow rowGap={SPACE.s}>
        <PillButton
          label={t('ai.test.run')}
          variant="outlined"
          icon="pulse-outline"
          isBusy={isRunning}
          onPress={onTest}
        />
        {status && <KeyStatusTag status={status.keyStatus} />}
      </WrappingRow>
      {result && <TestResultBanner errorCode={result.errorCode} isSaved={isSaved} />}
      {pauseReason && (
        <NoticeBanner
          variant="error"
          message={t('ai.queue.paused', { cause: t(`ai.errors.${pauseReason}`) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
});
