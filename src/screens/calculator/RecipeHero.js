import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Row';
import { SPACING } from '../../constants/theme';
import { BREW_METHODS, findPreset } from '../../domain/recipe/brewMethods';
import { formatField } from '../../domain/recipe/recipeFields';
import { RecipeDrawing } from './RecipeDrawing';

const INVALID_SUMMARY = {
  title: 'Almost there',
  ratioText: '–',
  detail: 'Check the number in red',
};

function getSummary(recipe, savedName) {
  const doseText = formatField(recipe, 'dose');
  const yieldText = formatField(recipe, 'yield');
  return {
    title:
      savedName ?? `${findPreset(recipe)?.title ?? 'Your'} ${BREW_METHODS[recipe.method].title}`,
    ratioText: formatField(recipe, 'ratio'),
    detail:
      recipe.method === 'espresso'
        ? `${doseText} g in, ${yieldText} g out`
        : `${doseText} g coffee, ${yieldText} g water`,
  };
}

export function RecipeHero({ recipe, savedName, isValid }) {
  const { title, ratioText, detail } = isValid ? getSummary(recipe, savedName) : INVALID_SUMMARY;
  const isNarrow = useWindowDimensions().width < 360;

  return (
    <HeroCard style={styles.card}>
      <Row gap={SPACING.md}>
        <RecipeDrawing recipe={recipe} size={isNarrow ? 76 : 120} isDimmed={!isValid} />
        <View accessible style={styles.summary}>
          <AppText variant="overline" color="accent">
            {title}
          </AppText>
          <AppText
            variant="readout"
            numberOfLines={1}
            adjustsFontSizeToFit
          >{`1:${ratioText}`}</AppText>
          <AppText variant="small" color="textMuted">
            {detail}
          </AppText>
        </View>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  summary: { flex: 1 },
});
