import { useRef } from 'react';

import { Button } from '../../../components/Button';
import { useServices } from '../../../context/services';
import { MARKS } from '../../../domain/steaming/marks';

/** Marks on touch down, since a release comes late. A screen reader may send only `onPress`. */
export function MarkButton({ markId, onMark }) {
  const { haptics } = useServices();
  const hasMarkedRef = useRef(false);

  function recordMark() {
    haptics.playImpact('heavy');
    onMark();
  }

  function handlePressIn() {
    hasMarkedRef.current = true;
    recordMark();
  }

  function handlePress() {
    if (!hasMarkedRef.current) recordMark();
    hasMarkedRef.current = false;
  }

  return (
    <Button
      label={MARKS[markId].label}
      isLarge
      isRepeatable
      onPressIn={handlePressIn}
      onPress={handlePress}
    />
  );
}
