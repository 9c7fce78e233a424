import { useTranslation } from 'react-i18next';
import type { Dictation } from '../../hooks/useDictation';
import { DialogFrame } from '../UI/DialogFrame';
import { NoticeBanner } from '../UI/NoticeBanner';
import { PillButton } from '../UI/PillButton';
import { Typography } from '../UI/Typography';

interface DictationMessagesProps {
  dictation: Dictation;
}

/** The banner for a dictation problem, or the consent dialog for online recognition. */
export function DictationMessages({ dictation }: DictationMessagesProps) {
  const { t } = useTranslation();
  const { state } = dictation;

  if (state.status === 'downloading') return <NoticeBanner message={t('dictation.downloading')} />;

  if (state.status === 'blocked') {
    const settingsAction = {
      label: t('common.openSystemSettings'),
      onPress: dictation.openSystemSettings,
    };
    return (
      <NoticeBanner
        variant="error"
        icon="mic-off-outline"
        message={t(`dictation.problems.${state.problem}`)}
        action={state.problem === 'permissionDenied' ? settingsAction : undefined}
      />
    );
  }

  if (state.status !== 'needsOnlineConsent') return null;
  const buttons = (
    <>
      {state.canDownloadModel && (
        <PillButton label={t('dictation.consent.download')} onPress={dictation.downloadModel} />
      )}
      <PillButton
        label={t('dictation.consent.allow')}
        variant={state.canDownloadModel ? 'outlined' : 'solid'}
        onPress={dictation.allowOnlineRecognition}
      />
      <PillButton label={t('dictation.consent.decline')} variant="text" onPress={dictation.abort} />
    </>
  );
  return (
    <DialogFrame title={t('dictation.consent.title')} onDismiss={dictation.abort} buttons={buttons}>
      <Typography tone="muted">{t('dictation.consent.message')}</Typography>
    </DialogFrame>
  );
}
