import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddIngredientsDialog } from '../../../components/Recipes/AddIngredientsDialog';
import { IngredientList } from '../../../components/Recipes/IngredientList';
import { MethodList } from '../../../components/Recipes/MethodList';
import { RecipeLinesDialog } from '../../../components/Recipes/RecipeLinesDialog';
import { ListRow } from '../../../components/UI/ListRow';
import { PillButton } from '../../../components/UI/PillButton';
import { SectionHeading } from '../../../components/UI/SectionHeading';
import { SPACE } from '../../../constants/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { listIngredientChoices } from '../../../rules/recipes/ingredientChoices';
import type { IngredientChoice } from '../../../rules/recipes/ingredientChoices';
import type { RecipeField } from '../../../rules/recipes/recipeLines';
import type { MemoryRecord } from '../../../types/record';

interface RecipeSectionProps {
  record: MemoryRecord;
}

export function RecipeSection({ record: { memory } }: RecipeSectionProps) {
  const { t } = useTranslation();
  const { memories, shopping } = useServices();
  const { runAction, offerUndo } = useFeedback();
  const [editedField, setEditedField] = useState<RecipeField | null>(null);
  const [choices, setChoices] = useState<IngredientChoice[] | null>(null);
  const hasIngredients = memory.ingredients.length > 0;
  const isRecipe = memory.category === 'recipes' || hasIngredients || memory.methodSteps.length > 0;
  // An AI reply can change the category during an edit, which must not discard the typed text.
  if (!isRecipe && !editedField) return null;

  async function loadChoices() {
    setChoices(listIngredientChoices(memory.ingredients, await shopping.getList()));
  }

  async function addIngredients(itemTexts: string[]) {
    const undo = await shopping.addIngredients(memory.id, itemTexts);
    offerUndo(t('recipes.added', { count: itemTexts.length }), undo);
  }

  function renderEditRow(field: RecipeField) {
    const hasLines = memory[field].length > 0;
    return (
      <ListRow
        icon={hasLines ? 'create-outline' : 'add'}
        tone="muted"
        title={t(`recipes.${field}.${hasLines ? 'edit' : 'add'}`)}
        onPress={() => setEditedField(field)}
      />
    );
  }

  return (
    <>
      <SectionHeading title={t('recipes.ingredients.title')} />
      <IngredientList ingredients={memory.ingredients} />
      {renderEditRow('ingredients')}
      {hasIngredients && (
        <View style={styles.addButton}>
          <PillButton
            label={t('recipes.addToList')}
            icon="cart-outline"
            onPress={() => runAction(loadChoices)}
          />
        </View>
      )}
      <SectionHeading title={t('recipes.methodSteps.title')} />
      <MethodList steps={memory.methodSteps} />
      {renderEditRow('methodSteps')}
      {editedField && (
        <RecipeLinesDialog
          field={editedField}
          initialLines={memory[editedField]}
          onSubmit={(lines) => memories.updateMemory(memory.id, { [editedField]: lines })}
          onClose={() => setEditedField(null)}
        />
      )}
      {choices && (
        <AddIngredientsDialog
          choices={choices}
          onSubmit={addIngredients}
          onClose={() => setChoices(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { marginTop: SPACE.l },
});
