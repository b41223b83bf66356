import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import { useServices } from '../../context/services';
import { getModule } from '../../curriculum/outline';
import { updateLessonProgress } from '../../domain/learning/progress';
import { useCollection, useModelData } from '../../hooks/useCollection';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { lessonProgressModel } from '../../storage/models/lessonProgress';

/** Records that the lesson was opened, and offers "Mark done" and then the next step. */
export function LessonFooter({ lesson }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const collection = useCollection(lessonProgressModel);
  const records = useModelData(lessonProgressModel);
  const isDone = records.some((record) => record.lessonId === lesson.id && record.done);

  const saveProgress = (changes) =>
    collection.update((data) => updateLessonProgress(data, lesson.id, changes, Date.now()));
  const openAction = useAsyncAction(saveProgress);
  const doneAction = useAsyncAction(async (done) => {
    await saveProgress({ done });
    if (done) haptics.playNotification('success');
  });

  const recordOpening = useEffectEvent(() => openAction.run({}));
  useEffect(() => {
    recordOpening();
  }, []);

  const { lessonIds } = getModule(lesson.moduleId);
  const nextLessonId = lessonIds[lessonIds.indexOf(lesson.id) + 1];

  function goToNextStep() {
    if (nextLessonId) navigation.replace('Lesson', { lessonId: nextLessonId });
    else navigation.popTo('Module', { moduleId: lesson.moduleId });
  }

  return (
    <>
      <SaveErrorNotice action={doneAction.errorMessage || isDone ? doneAction : openAction} />
      {isDone ? (
        <ButtonRow>
          <Button label="Undo done" variant="secondary" onPress={() => doneAction.run(false)} />
          <Button
            label={nextLessonId ? 'Next lesson' : 'Finish module'}
            trailingIcon="arrow-forward"
            onPress={goToNextStep}
          />
        </ButtonRow>
      ) : (
        <Button label="Mark done" icon="checkmark" onPress={() => doneAction.run(true)} />
      )}
    </>
  );
}
