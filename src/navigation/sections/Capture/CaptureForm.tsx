import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { LengthCounter } from '../../../components/Capture/LengthCounter';
import { LongTextNotice } from '../../../components/Capture/LongTextNotice';
import { ThoughtInput } from '../../../components/Capture/ThoughtInput';
import { DictationMessages } from '../../../components/Dictation/DictationMessages';
import { MicrophoneButton } from '../../../components/Dictation/MicrophoneButton';
import { SuggestionChips } from '../../../components/Sorting/SuggestionChips';
import { InlineSwitch } from '../../../components/UI/InlineSwitch';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { PillButton } from '../../../components/UI/PillButton';
import { ScreenFrame } from '../../../components/UI/ScreenFrame';
import { MAX_LENGTH } from '../../../constants/limits';
import { useCaptureDraft } from '../../../hooks/useCaptureDraft';
import type { SaveMode } from '../../../hooks/useCaptureDraft';
import { useCaptureSuggestions } from '../../../hooks/useCaptureSuggestions';
import { useDictation } from '../../../hooks/useDictation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useGoBack } from '../../../hooks/useGoBack';
import { appendIncomingText } from '../../../rules/capture/incomingText';
import { MEMORY_TEXT_CONSTRAINTS } from '../../../rules/memories/editFields';
import { findTextError } from '../../../rules/memories/validation';
import type { Draft } from '../../../types/draft';
import { countCodePoints } from '../../../utils/text';
import { CorrectionOffer } from './CorrectionOffer';

interface CaptureFormProps {
  initialDraft: Draft;
  /** Text from a link or another app; empty when there is none. */
  incomingText: string;
  onIncomingTextAdded: () => void;
  startsListening: boolean;
}

export function CaptureForm(props: CaptureFormProps) {
  const { initialDraft, incomingText, onIncomingTextAdded, startsListening } = props;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showMessage } = useFeedback();
  const { draft, updateDraft, saving, closeCapture } = useCaptureDraft(initialDraft);
  const chips = useCaptureSuggestions(draft, updateDraft);
  const dictation = useDictation(draft.text, (text, source) =>
    updateDraft(source === 'voice' ? { text, source } : { text }),
  );
  const textError = findTextError(draft.text, MEMORY_TEXT_CONSTRAINTS.rawText);
  const length = countCodePoints(draft.text);

  const startListening = useEffectEvent(() => dictation.toggle());
  useEffect(() => {
    if (startsListening) void startListening();
  }, [startsListening]);

  const addIncomingText = useEffectEvent((text: string) => {
    const combinedText = appendIncomingText(draft.text, text);
    if (combinedText !== text.trim()) showMessage({ text: t('capture.addedToDraft') });
    dictation.handleTyping(combinedText);
    onIncomingTextAdded();
  });
  useEffect(() => {
    if (incomingText !== '') addIncomingText(incomingText);
  }, [incomingText]);

  function saveDraft(mode: SaveMode) {
    dictation.abort();
    void saving.run(mode);
  }

  function handleCorrection(sentence: string, isWholeText: boolean) {
    if (isWholeText) closeCapture();
    else chips.removeReminders(sentence);
  }

  const actions = (
    <>
      <InlineSwitch
        label={t('ai.keep.title')}
        isOn={draft.keptFromAi}
        onChange={(keptFromAi) => updateDraft({ keptFromAi })}
      />
      <LengthCounter length={length} maxLength={MAX_LENGTH.rawText} />
    </>
  );
  const footer = (
    <>
      {textError === 'textTooLong' && (
        <LongTextNotice length={length} onSplit={() => saveDraft('inParts')} />
      )}
      {saving.errorMessage && <NoticeBanner variant="error" message={saving.errorMessage} />}
      <PillButton
        label={t('common.save')}
        isDisabled={textError !== null}
        onPress={() => saveDraft('whole')}
      />
    </>
  );

  return (
    <ScreenFrame backVariant="close" onBack={goBack} actions={actions} footer={footer}>
      <ThoughtInput
        text={draft.text}
        onChangeText={dictation.handleTyping}
        autoFocus={!startsListening}
        isListening={dictation.isListening}
      />
      <DictationMessages dictation={dictation} />
      <CorrectionOffer text={draft.text} onApplied={handleCorrection} />
      <SuggestionChips
        suggestions={chips.suggestions}
        isAdded={chips.isAdded}
        onChange={chips.setAdded}
      />
      <MicrophoneButton
        isListening={dictation.isListening}
        level={dictation.level}
        onPress={dictation.toggle}
      />
    </ScreenFrame>
  );
}
