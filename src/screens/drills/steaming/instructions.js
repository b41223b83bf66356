import { STEAMING_DRINKS } from '../../../domain/steaming/marks';
import { STRETCH_INTERVAL_MS } from '../../../domain/steaming/pulses';
import { getPendingMarkId } from '../../../domain/steaming/run';

/** Returns the `{ title, text }` of the phase that leads up to the pending mark of `run`. */
export function getInstruction({ drinkId, mode, markTimesMs }) {
  const { stretchMs } = STEAMING_DRINKS[drinkId];
  const isGuided = mode === 'guided';
  const instructionsByMarkId = {
    purge: { title: 'Get ready', text: 'Purge the wand on the fourth pulse.' },
    steamOn: { title: 'Tip in the milk', text: 'Open the steam on the last pulse.' },
    roll: {
      title: 'Stretch',
      text: isGuided
        ? `Tip at the surface for ${stretchMs / 1000} seconds.`
        : `Count ${stretchMs / STRETCH_INTERVAL_MS} quick pulses, then roll.`,
    },
    steamOff: {
      title: 'Roll',
      text: isGuided ? 'Let it spin up to 60\u00a0°C.' : 'Stop two seconds after it turns hot.',
    },
    wipe: { title: 'Clean the wand', text: 'Right away, before the milk dries.' },
  };
  return instructionsByMarkId[getPendingMarkId(markTimesMs)];
}
