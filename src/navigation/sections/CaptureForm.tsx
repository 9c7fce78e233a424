import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { LengthCounter } from '../../components/Capture/LengthCounter';
import { ThoughtInput } from '../../components/Capture/ThoughtInput';
import { DictationMessages } from '../../components/Dictation/DictationMessages';
import { MicrophoneButton } from '../../components/Dictation/MicrophoneButton';
import { NoticeBanner } from '../../components/UI/NoticeBanner';
import { PillButton } from '../../components/UI/PillButton';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { MAX_LENGTH } from '../../constants/limits';
import { useCaptureDraft } from '../../hooks/useCaptureDraft';
import { useDictation } from '../../hooks/useDictation';
import { useGoBack } from '../../hooks/useGoBack';
import { MEMORY_TEXT_CONSTRAINTS } from '../../rules/memories/editFields';
import { findTextError } from '../../rules/memories/validation';
import type { Draft } from '../../types/draft';
import { countCodePoints } from '../../utils/text';
import { CorrectionOffer } from './CorrectionOffer';

interface CaptureFormProps {
  initialDraft: Draft;
  startsListening: boolean;
}

export function CaptureForm({ initialDraft, startsListening }: CaptureFormProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { draft, updateDraft, saving, closeCapture } = useCaptureDraft(initialDraft);
  const dictation = useDictation(draft.text, (text, source) =>
    updateDraft(source === 'voice' ? { text, source } : { text }),
  );
  const textError = findTextError(draft.text, MEMORY_TEXT_CONSTRAINTS.rawText);

  const startListening = useEffectEvent(() => dictation.toggle());
  useEffect(() => {
    if (startsListening) void startListening();
  }, [startsListening]);

  function saveDraft() {
    dictation.abort();
    void saving.run();
  }

  const footer = (
    <>
      {saving.errorMessage && <NoticeBanner variant="error" message={saving.errorMessage} />}
      <PillButton label={t('common.save')} isDisabled={textError !== null} onPress={saveDraft} />
    </>
  );
  const counter = (
    <LengthCounter length={countCodePoints(draft.text)} maxLength={MAX_LENGTH.rawText} />
  );

  return (
    <ScreenFrame backVariant="close" onBack={goBack} actions={counter} footer={footer}>
      <ThoughtInput
        text={draft.text}
        onChangeText={dictation.handleTyping}
        autoFocus={!startsListening}
      />
      <DictationMessages dictation={dictation} />
      <CorrectionOffer text={draft.text} onApplied={closeCapture} />
      <MicrophoneButton
        isListening={dictation.isListening}
        level={dictation.level}
        onPress={dictation.toggle}
      />
    </ScreenFrame>
  );
}
