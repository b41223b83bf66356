import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTimerSelector, useTimerStore } from '../../context/timer';
import { BREW_METHOD_OPTIONS, formatRecipeTitle } from '../../domain/recipe/brewMethods';
import { formatWeights } from '../../domain/recipe/recipeFields';
import { selectMethod } from '../../domain/timer/timer';
import { createId } from '../../storage/createId';
import { LastShotCard } from './shots/LastShotCard';
import { StageList } from './StageList';
import { TimerControls } from './TimerControls';
import { TimerDial } from './TimerDial';

export function TimerScreen({ navigation }) {
  const timerStore = useTimerStore();
  const recipe = useTimerSelector((timer) => timer.recipe);
  const isIdle = useTimerSelector((timer) => timer.status === 'idle');
  const hasSaveFailed = useStore(timerStore.store, (state) => state.hasSaveFailed);

  function adjustRecipe() {
    // A new id makes the params differ, so a calculator that is already open takes the recipe.
    navigation.navigate('Calculator', { recipe, requestId: createId() }, { pop: true });
  }

  return (
    <Screen
      title={isIdle ? 'Brew timer' : formatRecipeTitle(recipe)}
      action={
        <IconButton
          icon="stats-chart-outline"
          label="Shot log"
          onPress={() => navigation.navigate('ShotLog')}
        />
      }
      footer={<TimerControls />}
    >
      {isIdle && (
        <SegmentedControl
          label="Brew method"
          options={BREW_METHOD_OPTIONS}
          value={recipe.method}
          onChange={(method) => timerStore.dispatch((timer) => selectMethod(timer, method))}
        />
      )}
      <TimerDial />
      {hasSaveFailed && (
        <Notice
          message="We couldn't save this timer. It keeps time as long as the app stays open."
          actionLabel="Try again"
          onAction={timerStore.saveTimer}
        />
      )}
      <StageList recipe={recipe} />
      {isIdle && (
        <Button
          label={`Adjust recipe · ${formatWeights(recipe)}`}
          icon="options-outline"
          variant="link"
          onPress={adjustRecipe}
        />
      )}
      {isIdle && recipe.method === 'espresso' && <LastShotCard />}
    </Screen>
  );
}
