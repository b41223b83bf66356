import { useDialogs } from '../context/dialogs';
import { BREW_METHODS } from '../domain/recipe/brewMethods';
import { formatField } from '../domain/recipe/recipeFields';
import { createId } from '../storage/createId';
import { recipeModel } from '../storage/models/recipe';
import { useCollection } from './useCollection';

/**
 * Returns `saveRecipe(recipe, replacedRecord)`, which asks for a name and saves `recipe` over
 * `replacedRecord`, or as a new record without one.
 */
export function useSaveRecipe() {
  const collection = useCollection(recipeModel);
  const { promptForName, showToast } = useDialogs();

  return async function saveRecipe(recipe, replacedRecord) {
    const id = replacedRecord?.id ?? createId();
    const defaultName = `${BREW_METHODS[recipe.method].title} 1:${formatField(recipe, 'ratio')}`;
    const wasSaved = await promptForName({
      title: 'Name this recipe',
      label: 'Recipe name',
      initialName: replacedRecord?.name ?? defaultName,
      onSave: (name) => collection.saveRecord({ ...recipe, id, name }),
    });
    if (wasSaved) showToast('Saved');
  };
}
