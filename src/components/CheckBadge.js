import { Icon } from './Icon';
import { Pill } from './Pill';

/** A module's standing: its best score, a Pro lock, or an unearned ribbon. */
export function CheckBadge({ bestScore, isPassed, isLocked }) {
  if (isPassed) return <Pill label={`${bestScore}%`} icon="ribbon" tone="success" />;
  if (isLocked) return <Pill label="Pro" icon="lock-closed" tone="accent" />;
  if (bestScore !== null) return <Pill label={`Best ${bestScore}%`} />;
  return <Icon name="ribbon-outline" color="textMuted" />;
}
