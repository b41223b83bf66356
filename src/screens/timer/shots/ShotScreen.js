import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { HeroCard } from '../../../components/HeroCard';
import { IconButton } from '../../../components/IconButton';
import { LessonLinkRow } from '../../../components/LessonLinkRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { Screen } from '../../../components/screen/Screen';
import { SPACING } from '../../../constants/theme';
import { formatWeights, isRecipeInRange } from '../../../domain/recipe/recipeFields';
import { getNextRecipe, suggestChange } from '../../../domain/shots/suggestChange';
import { useBrewRecipe } from '../../../hooks/useBrewRecipe';
import { useModelData } from '../../../hooks/useCollection';
import { useSaveRecipe } from '../../../hooks/useSaveRecipe';
import { shotRecordModel } from '../../../storage/models/shotRecord';
import { ShotChart } from './ShotChart';
import { getShotRowProps } from './shotRow';

function ShotDetails({ navigation, shot, shotsSoFar }) {
  const brewRecipe = useBrewRecipe();
  const saveRecipe = useSaveRecipe();
  const suggestion = suggestChange(shot);
  const nextRecipe = getNextRecipe(shot);
  const isDialedIn = suggestion.id === 'saveRecipe';

  return (
    <Screen
      title="Your shot"
      action={
        <IconButton
          icon="stats-chart-outline"
          label="Shot log"
          onPress={() => navigation.popTo('ShotLog')}
        />
      }
      footer={
        <ButtonRow>
          {isDialedIn && (
            <Button
              label="Save recipe"
              variant="secondary"
              disabled={!isRecipeInRange(nextRecipe)}
              onPress={() => saveRecipe(nextRecipe)}
            />
          )}
          <Button label="Next shot" icon="play" onPress={() => brewRecipe(nextRecipe)} />
        </ButtonRow>
      }
    >
      <HeroCard style={styles.hero}>
        <AppText variant="overline" color="accent">
          {isDialedIn ? 'Dialed in' : 'Try one change'}
        </AppText>
        <AppText variant="title" role="heading">
          {suggestion.title}
        </AppText>
        <AppText color="textMuted">{suggestion.reason}</AppText>
        <AppText variant="smallStrong">{`Next shot: ${formatWeights(nextRecipe)}`}</AppText>
      </HeroCard>
      <ListCard>
        <ListRow {...getShotRowProps(shot)} />
        <LessonLinkRow lessonId={suggestion.lessonId} subtitle="The lesson that explains why" />
      </ListCard>
      {shotsSoFar.length > 1 && <ShotChart shots={shotsSoFar} />}
    </Screen>
  );
}

export function ShotScreen({ navigation, params }) {
  const shots = useModelData(shotRecordModel);
  const index = shots.findIndex((shot) => shot.id === params.shotId);
  if (index === -1) return <NotFoundScreen />;
  return (
    <ShotDetails
      navigation={navigation}
      shot={shots[index]}
      shotsSoFar={shots.slice(0, index + 1)}
    />
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm },
});
