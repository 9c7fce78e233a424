import { useState } from 'react';
import { CorrectionCard } from '../../../components/Corrections/CorrectionCard';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsIndexReady } from '../../../hooks/useIsIndexReady';
import { useServices } from '../../../hooks/useServices';
import { useStoredData } from '../../../hooks/useStoredData';
import { useWording } from '../../../hooks/useWording';
import { describeChanges } from '../../../rules/corrections/describeChanges';
import type { CorrectionProposal, EntryChange } from '../../../types/correction';

interface CorrectionOfferProps {
  text: string;
  /** `isWholeText` means that `text` held only this sentence, and a memory now stores it. */
  onApplied: (sentence: string, isWholeText: boolean) => void;
}

const DEBOUNCE_MS = 300;

export function CorrectionOffer({ text, onApplied }: CorrectionOfferProps) {
  const wording = useWording();
  const { corrections, systemUi } = useServices();
  const { offerUndo } = useFeedback();
  const isIndexReady = useIsIndexReady();
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  // Read again, an applied "swimming is cancelled" would offer to cancel the following week's.
  const [appliedSentences, setAppliedSentences] = useState<string[]>([]);
  const openText = appliedSentences.reduce(
    (remainder, sentence) => remainder.replace(sentence, ''),
    debouncedText,
  );
  const { data: proposal, isPlaceholderData } = useStoredData(
    ['correction', openText, isIndexReady],
    () => corrections.proposeCorrection(openText),
    { keepsPreviousData: true },
  );

  const applying = useAsyncAction(async (accepted: CorrectionProposal, changes: EntryChange[]) => {
    const { undo, isTextStored } = await corrections.applyCorrection(accepted, changes);
    systemUi.playHaptic();
    setAppliedSentences((current) => [...current, accepted.sentence]);
    offerUndo(describeChanges(changes, wording).result, async () => {
      await undo();
      setAppliedSentences((current) =>
        current.filter((sentence) => sentence !== accepted.sentence),
      );
    });
    // An earlier correction left Capture open because some of its words are not stored.
    onApplied(accepted.sentence, isTextStored && openText === text);
  });

  if (!proposal) return null;
  return (
    <>
      <CorrectionCard
        options={proposal.options}
        isDisabled={text !== debouncedText || isPlaceholderData}
        onApply={(changes) => applying.run(proposal, changes)}
      />
      {applying.errorMessage && <NoticeBanner variant="error" message={applying.errorMessage} />}
    </>
  );
}
