import { useTranslation } from 'react-i18next';
import { useValidatedText } from '../../hooks/useValidatedText';
import {
  joinRecipeLines,
  RECIPE_TEXT_CONSTRAINTS,
  splitRecipeLines,
} from '../../rules/recipes/recipeLines';
import type { RecipeField } from '../../rules/recipes/recipeLines';
import { FormDialog } from '../UI/FormDialog';
import { LabelledField } from '../UI/LabelledField';

interface RecipeLinesDialogProps {
  field: RecipeField;
  initialLines: string[];
  onSubmit: (lines: string[]) => Promise<unknown>;
  onClose: () => void;
}

const VISIBLE_LINE_COUNT = 9;

/** Edits the ingredients or the method as text, so lines can be added, removed, moved and pasted. */
export function RecipeLinesDialog(props: RecipeLinesDialogProps) {
  const { field, initialLines, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const textField = useValidatedText(joinRecipeLines(field, initialLines), RECIPE_TEXT_CONSTRAINTS);
  return (
    <FormDialog
      title={t(`recipes.${field}.${initialLines.length > 0 ? 'edit' : 'add'}`)}
      canSubmit={textField.isValid}
      hasChanges={textField.hasChanges}
      onSubmit={() => onSubmit(splitRecipeLines(textField.text))}
      onClose={onClose}
    >
      <LabelledField
        {...textField.fieldProps}
        label={t(`recipes.${field}.title`)}
        hint={t(`recipes.${field}.hint`)}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        autoFocus
      />
    </FormDialog>
  );
}
