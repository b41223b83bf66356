import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { NumberField } from '../../components/NumberField';
import { SPACING } from '../../constants/theme';
import { RECIPE_FIELDS } from '../../domain/recipe/recipeFields';

/** One of `form.fields`, with its lock and steppers. */
export function RecipeField({ form, field }) {
  const { label, unit, isRatio } = RECIPE_FIELDS[field.id];
  const isLocked = form.recipe.locked === field.id;
  const notes = [
    field.id === 'yield' && form.recipe.method !== 'espresso' && 'water poured',
    field.id === form.solvedFieldId && !isLocked && 'solved',
  ];

  return (
    <NumberField
      label={label}
      note={notes.filter(Boolean).join(' · ')}
      prefix={isRatio && !field.text.includes(':') ? '1:' : null}
      unit={unit}
      placeholder="–"
      value={field.text}
      errorMessage={field.errorMessage}
      onChangeText={(text) => form.setText(field.id, text)}
      onStep={(direction) => form.stepField(field.id, direction)}
      leading={
        <IconButton
          role="radio"
          aria-checked={isLocked}
          label={`Lock ${field.id}`}
          icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
          variant={isLocked ? 'primary' : 'plain'}
          onPress={() => form.lockField(field.id)}
          style={styles.lock}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  lock: { marginLeft: -SPACING.xs },
});
