import { useNavigation } from '@react-navigation/native';

import { useDialogs } from '../context/dialogs';
import { useTimerStore } from '../context/timer';
import { formatRecipeTitle } from '../domain/recipe/brewMethods';
import { isInProgress, loadRecipe } from '../domain/timer/timer';

/** Returns `brewRecipe(recipe)`, which opens the timer. It asks before it ends a brew. */
export function useBrewRecipe() {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const timerStore = useTimerStore();

  function confirmReplacement(timer) {
    return confirm({
      title: 'Replace the current timer?',
      message: `${formatRecipeTitle(timer.recipe)} hasn't finished.`,
      confirmLabel: 'Replace',
      cancelLabel: 'Keep brewing',
      isDestructive: true,
    });
  }

  return async function brewRecipe(recipe) {
    const currentTimer = timerStore.getTimer();
    if (isInProgress(currentTimer) && !(await confirmReplacement(currentTimer))) return;
    timerStore.dispatch((timer) => loadRecipe(timer, recipe));
    navigation.navigate('Timer', undefined, { pop: true });
  };
}
