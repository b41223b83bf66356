// Times are seconds from the start of the shot.
export const SHOT_SECONDS = 30;
const STEAM_SECONDS = 25;
export const POUR_SECONDS = 10;
export const STEAM_START_RANGE = { min: -STEAM_SECONDS, max: SHOT_SECONDS };

export const SEQUENCES = [
  {
    start: STEAM_START_RANGE.min,
    title: 'Milk first',
    text: 'The milk is ready long before the shot. While it waits, it separates into stiff foam over thin liquid.',
  },
  {
    start: -10,
    title: 'A little early',
    text: 'With a jug in your hands you cannot start the shot, and the milk is left standing. Start the shot first.',
  },
  {
    start: 0,
    title: 'Overlapped',
    text: 'Start the shot, then steam. Both are ready together, with seconds to spare for wiping the wand.',
  },
  {
    start: SHOT_SECONDS - STEAM_SECONDS + 1,
    title: 'A late start',
    text: 'Every second spent watching the shot is added to the order, and the crema fades while the milk catches up.',
  },
  {
    start: SHOT_SECONDS - 2,
    title: 'One after the other',
    text: 'Steaming after the shot adds about 25 seconds. Over 60 drinks, that is 25 minutes of waiting.',
  },
];

/** Returns the timing of one latte whose milk starts steaming at `steamStartSeconds`. */
export function createSchedule(steamStartSeconds) {
  const steamEndSeconds = steamStartSeconds + STEAM_SECONDS;
  const pourStartSeconds = Math.max(SHOT_SECONDS, steamEndSeconds);
  return {
    steamStartSeconds,
    steamEndSeconds,
    pourStartSeconds,
    shotWaitSeconds: pourStartSeconds - SHOT_SECONDS,
    milkWaitSeconds: pourStartSeconds - steamEndSeconds,
    totalSeconds: pourStartSeconds + POUR_SECONDS - Math.min(0, steamStartSeconds),
  };
}
