import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IngredientChoice } from '../../rules/recipes/ingredientChoices';
import { formatQuantities } from '../../rules/shopping/quantities';
import type { ShoppingRow } from '../../types/shopping';
import { joinDetails } from '../../utils/text';
import { CheckboxRow } from '../UI/CheckboxRow';
import { FormDialog } from '../UI/FormDialog';
import { TextLink } from '../UI/TextLink';

interface AddIngredientsDialogProps {
  choices: IngredientChoice[];
  onSubmit: (itemTexts: string[]) => Promise<unknown>;
  onClose: () => void;
}

/** Starts with every ingredient selected that is neither on the list nor in the basket. */
export function AddIngredientsDialog({ choices, onSubmit, onClose }: AddIngredientsDialogProps) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(choices.filter((choice) => !choice.listedRow));
  const hasSelection = selection.length > 0;

  function toggleChoice(toggled: IngredientChoice) {
    setSelection(choices.filter((choice) => selection.includes(choice) !== (choice === toggled)));
  }

  function describeListedRow({ done, quantities }: ShoppingRow) {
    return joinDetails([
      t(done ? 'shopping.basket' : 'recipes.alreadyListed'),
      formatQuantities(quantities, t('shopping.decimalSeparator')),
    ]);
  }

  return (
    <FormDialog
      title={t('recipes.chooseMissing')}
      submitLabel={
        hasSelection ? t('recipes.addCount', { count: selection.length }) : t('recipes.addToList')
      }
      canSubmit={hasSelection}
      onSubmit={() => onSubmit(selection.map((choice) => choice.itemText))}
      onClose={onClose}
    >
      <View>
        <TextLink
          label={t(hasSelection ? 'recipes.selectNone' : 'recipes.selectAll')}
          onPress={() => setSelection(hasSelection ? [] : choices)}
        />
        {choices.map((choice, index) => (
          <CheckboxRow
            key={index}
            title={choice.itemText}
            subtitle={choice.listedRow ? describeListedRow(choice.listedRow) : undefined}
            isChecked={selection.includes(choice)}
            isStruckThrough={false}
            onChange={() => toggleChoice(choice)}
            onPress={() => toggleChoice(choice)}
          />
        ))}
      </View>
    </FormDialog>
  );
}
