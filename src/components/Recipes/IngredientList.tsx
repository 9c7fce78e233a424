import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { FONT_FAMILY, SPACE } from '../../constants/theme';
import { isGroupHeading, splitOffAmount } from '../../rules/recipes/recipeLines';
import { Typography } from '../UI/Typography';

interface IngredientListProps {
  ingredients: string[];
}

function IngredientLine({ ingredient }: { ingredient: string }) {
  if (isGroupHeading(ingredient)) {
    return (
      <Typography variant="label" tone="muted" role="heading" aria-level={3} style={styles.group}>
        {ingredient}
      </Typography>
    );
  }
  const { amount, remainder } = splitOffAmount(ingredient);
  return (
    <View>
      <Typography style={styles.line}>
        <Typography style={styles.amount}>{amount}</Typography>
        {remainder}
      </Typography>
      <Divider />
    </View>
  );
}

/** Ingredients as they were written, with each leading amount emphasised. */
export const IngredientList = memo(function IngredientList({ ingredients }: IngredientListProps) {
  return ingredients.map((ingredient, index) => (
    <IngredientLine key={index} ingredient={ingredient} />
  ));
});

const styles = StyleSheet.create({
  group: { paddingTop: SPACE.l },
  line: { paddingVertical: SPACE.s },
  amount: { fontFamily: FONT_FAMILY.medium },
});
