import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDialogs } from '../../context/dialogs';
import {
  BREW_METHOD_OPTIONS,
  BREW_METHODS,
  findPreset,
  formatRecipeTitle,
} from '../../domain/recipe/brewMethods';
import { formatField } from '../../domain/recipe/recipeFields';
import { getBrewError } from '../../domain/timer/stages';
import { useBrewRecipe } from '../../hooks/useBrewRecipe';
import { useModelData } from '../../hooks/useCollection';
import { useSaveRecipe } from '../../hooks/useSaveRecipe';
import { recipeModel } from '../../storage/models/recipe';
import { RecipeField } from './RecipeField';
import { RecipeHero } from './RecipeHero';
import { useRecipeForm } from './useRecipeForm';

function getPresetOptions(method) {
  return BREW_METHODS[method].presets.map((preset) => ({
    value: preset.ratio,
    label: `${preset.title} 1:${formatField(preset, 'ratio')}`,
  }));
}

/** `params.recipe` is an optional recipe or saved record to open. */
export function CalculatorScreen({ navigation, params }) {
  const form = useRecipeForm(params.recipe);
  const records = useModelData(recipeModel);
  const { choose } = useDialogs();
  const saveRecipe = useSaveRecipe();
  const brewRecipe = useBrewRecipe();

  const { recipe, isValid } = form;
  const brewError = isValid ? getBrewError(recipe) : null;
  const title = formatRecipeTitle(recipe);
  const openedRecord = records.find(
    ({ id, method }) => id === params.recipe?.id && method === recipe.method
  );
  const matchingRecord = [openedRecord, ...records].find(
    (record) => record && formatRecipeTitle(record) === title
  );

  async function handleSave() {
    if (!openedRecord) return saveRecipe(recipe);
    const choice = await choose({
      title: `Update “${openedRecord.name}”?`,
      options: [
        { value: 'update', label: 'Update recipe' },
        { value: 'create', label: 'Save as new', variant: 'secondary' },
      ],
    });
    if (choice) await saveRecipe(recipe, choice === 'update' ? openedRecord : null);
  }

  return (
    <Screen
      title="Recipe calculator"
      action={
        <IconButton
          icon="bookmarks-outline"
          label="Saved recipes"
          onPress={() => navigation.navigate('SavedRecipes')}
        />
      }
      footer={
        <ButtonRow>
          <Button
            label="Save recipe"
            variant="secondary"
            disabled={!isValid}
            onPress={handleSave}
          />
          <Button
            label="Brew this"
            icon="play"
            disabled={!isValid || brewError !== null}
            onPress={() => brewRecipe(recipe)}
          />
        </ButtonRow>
      }
    >
      <SegmentedControl
        label="Brew method"
        options={BREW_METHOD_OPTIONS}
        value={recipe.method}
        onChange={form.selectMethod}
      />
      <RecipeHero recipe={recipe} savedName={matchingRecord?.name} isValid={isValid} />
      {form.fields.map((field) => (
        <RecipeField key={field.id} form={form} field={field} />
      ))}
      {brewError ? <Notice message={brewError} /> : null}
      <ChipGroup
        label="Presets"
        options={getPresetOptions(recipe.method)}
        value={isValid ? findPreset(recipe)?.ratio : null}
        onChange={form.setRatio}
      />
    </Screen>
  );
}
