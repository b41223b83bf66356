import { useDialogs } from '../context/dialogs';
import { formatRecipeTitle } from '../domain/recipe/brewMethods';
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
    const wasSaved = await promptForName({
      title: 'Name this recipe',
      label: 'Recipe name',
      initialName: replacedRecord?.name ?? formatRecipeTitle(recipe),
      onSave: (name) => collection.saveRecord({ ...recipe, id, name }),
    });
    if (wasSaved) showToast('Saved');
  };
}
