import { useEffect, useState } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';

// These buttons appear under a thumb that is still playing, and a late tap must not press them.
const INPUT_DELAY_MS = 700;

export function ReplayFooter({ replayLabel, onReplay, onExit }) {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsEnabled(true), INPUT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <ButtonRow>
      <Button label="Done" variant="secondary" isLarge disabled={!isEnabled} onPress={onExit} />
      <Button label={replayLabel} isLarge disabled={!isEnabled} onPress={onReplay} />
    </ButtonRow>
  );
}
