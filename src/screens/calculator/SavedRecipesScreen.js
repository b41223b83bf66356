import { IconButton } from '../../components/IconButton';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/screen/Screen';
import { BREW_METHODS } from '../../domain/recipe/brewMethods';
import { formatField, formatWeights } from '../../domain/recipe/recipeFields';
import { formatCount } from '../../domain/text/formatCount';
import { useSaveRecipe } from '../../hooks/useSaveRecipe';
import { createId } from '../../storage/createId';
import { recipeModel } from '../../storage/models/recipe';
import { BrewersDrawing } from './BrewersDrawing';
import { RecipeThumbnail } from './RecipeDrawing';

function getSummary(recipes) {
  return {
    overline: formatCount(recipes.length, 'recipe'),
    title: 'Your recipe book',
    text: 'Tap one to load it into the calculator.',
  };
}

export function SavedRecipesScreen({ navigation }) {
  const saveRecipe = useSaveRecipe();

  function getRowProps(record) {
    return {
      title: record.name,
      subtitle: `${BREW_METHODS[record.method].title} · 1:${formatField(record, 'ratio')}\n${formatWeights(record)}`,
      leading: <RecipeThumbnail recipe={record} />,
      // A new id makes the params differ, so reopening the same recipe discards edits to it.
      onPress: () => navigation.popTo('Calculator', { recipe: record, requestId: createId() }),
      action: (
        <IconButton
          icon="pencil-outline"
          variant="plain"
          label={`Rename ${record.name}`}
          onPress={() => saveRecipe(record, record)}
        />
      ),
    };
  }

  return (
    <Screen title="Saved recipes" isScrollable={false}>
      <RecordList
        model={recipeModel}
        getSummary={getSummary}
        getRowProps={getRowProps}
        getDeletePrompt={(record) => ({ title: `Delete “${record.name}”?` })}
        emptyState={{
          drawing: <BrewersDrawing />,
          title: 'No recipes yet',
          message: "Save the ones that taste right, and they'll be here for your next shift.",
          actionLabel: 'Work out a recipe',
          onAction: () => navigation.popTo('Calculator', undefined, { merge: true }),
        }}
      />
    </Screen>
  );
}
