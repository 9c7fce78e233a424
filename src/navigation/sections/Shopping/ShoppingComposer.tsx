import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DictationComposer } from '../../../components/Dictation/DictationComposer';
import { ProductChips } from '../../../components/Shopping/ProductChips';
import { NoticeBanner } from '../../../components/UI/NoticeBanner';
import { Typography } from '../../../components/UI/Typography';
import { SPACE } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDictation } from '../../../hooks/useDictation';
import { useServices } from '../../../hooks/useServices';
import { usePurchases } from '../../../hooks/useShoppingList';
import type { ShoppingList } from '../../../rules/shopping/buildList';
import { splitIntoItemTexts, splitOffLastEntry } from '../../../rules/shopping/splitEntries';
import { suggestProducts } from '../../../rules/shopping/suggestions';
import type { Suggestion } from '../../../rules/shopping/suggestions';
import type { Draft } from '../../../types/draft';
import { describeError } from '../../../utils/describeError';
import { UnsavedInputGuard } from '../Common/UnsavedInputGuard';

interface ShoppingComposerProps {
  list: ShoppingList;
  onAdded: () => void;
}

const EMPTY_INPUT: Pick<Draft, 'text' | 'source'> = { text: '', source: 'text' };
const CONFIRMATION_DURATION_MS = 4000;

/** Results are displayed in place, because a snackbar would cover the suggestions. */
export function ShoppingComposer({ list, onAdded }: ShoppingComposerProps) {
  const { t } = useTranslation();
  const { clock, shopping } = useServices();
  const purchases = usePurchases();
  const [input, setInput] = useState(EMPTY_INPUT);
  const [confirmation, setConfirmation] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const dictation = useDictation(input.text, (text, source) => setInput({ text, source }));
  const { earlierText, lastEntry } = splitOffLastEntry(input.text);

  useAnnouncement(confirmation);
  useEffect(() => {
    if (confirmation) {
      return clock.startTimer(() => setConfirmation(null), CONFIRMATION_DURATION_MS);
    }
  }, [clock, confirmation]);

  /** Clears the field at once for the next entry, and restores its text if the write fails. */
  async function addItems(rawText: string, itemTexts: string[]) {
    setInput(EMPTY_INPUT);
    setErrorMessage(null);
    try {
      const addedTexts = await shopping.addItems({ rawText, itemTexts, source: input.source });
      setConfirmation(
        addedTexts.length > 0
          ? t('shopping.composer.added', { items: addedTexts.join(', ') })
          : t('shopping.composer.alreadyListed', { items: itemTexts.join(', ') }),
      );
      onAdded();
    } catch (error) {
      setInput(({ text }) => ({ ...input, text: text ? `${input.text}, ${text}` : input.text }));
      setErrorMessage(describeError(error, t));
    }
  }

  function addSuggestion({ itemText }: Suggestion) {
    dictation.abort();
    const itemTexts = [...splitIntoItemTexts(earlierText, input.source), itemText];
    return addItems(itemTexts.join(', '), itemTexts);
  }

  return (
    <>
      {errorMessage && (
        <NoticeBanner
          variant="error"
          message={errorMessage}
          onDismiss={() => setErrorMessage(null)}
        />
      )}
      {confirmation && !errorMessage && (
        <Typography variant="caption" tone="muted" numberOfLines={1} style={styles.confirmation}>
          {confirmation}
        </Typography>
      )}
      <ProductChips
        suggestions={suggestProducts(purchases ?? [], list, lastEntry)}
        onSelect={addSuggestion}
      />
      <DictationComposer
        dictation={dictation}
        fieldLabel={t('shopping.composer.label')}
        placeholder={t('shopping.composer.placeholder')}
        submitLabel={t('shopping.composer.add')}
        submitIcon="add"
        onSubmit={() => addItems(input.text, splitIntoItemTexts(input.text, input.source))}
      />
      <UnsavedInputGuard
        hasUnsavedInput={input.text.trim() !== ''}
        title={t('shopping.unsavedInput.title')}
        message={t('shopping.unsavedInput.message')}
        discardLabel={t('shopping.unsavedInput.discard')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  confirmation: { marginBottom: SPACE.s },
});
