import { useMemo } from 'react';
import { Divider } from 'react-native-paper';
import { SuggestionSummary } from '../../../components/Sorting/SuggestionSummary';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { summariseReading } from '../../../rules/sorting/describeSuggestions';
import { readMemory } from '../../../rules/sorting/readMemory';
import type { Memory } from '../../../types/memory';

interface SuggestionOfferProps {
  memory: Memory;
}

/** Offers the device's reading of an unsorted memory. Text that is not English has none. */
export function SuggestionOffer({ memory }: SuggestionOfferProps) {
  const { rawText, capturedLocalTime } = memory;
  const { sorting } = useServices();
  const { runAction } = useFeedback();
  const { languageTag } = useLocale();
  const wording = useWording();
  const reading = useMemo(
    () => readMemory({ rawText, capturedLocalTime }, languageTag),
    [capturedLocalTime, languageTag, rawText],
  );
  if (!reading) return null;
  return (
    <>
      <Divider />
      <SuggestionSummary
        summary={summariseReading(reading, memory, wording)}
        onApply={() => runAction(() => sorting.sortMemory(memory.id))}
      />
    </>
  );
}
