import { IconBadge } from '../../../components/IconBadge';
import { formatDateTime } from '../../../domain/dates/formatDate';
import { formatFixed } from '../../../domain/numbers/decimal';
import { formatWeights } from '../../../domain/recipe/recipeFields';
import { TASTE_LABELS } from '../../../domain/shots/suggestChange';

export const TASTE_ICONS = {
  sour: 'flash-outline',
  balanced: 'checkmark-circle-outline',
  bitter: 'flame-outline',
  sourAndBitter: 'git-branch-outline',
};

const BALANCED_BADGE_TOKENS = { color: 'success', background: 'successMuted' };

/** Returns the ListRow props that summarize `shot`. */
export function getShotRowProps(shot) {
  const grindText = shot.grindSetting ? ` · Grind ${shot.grindSetting}` : '';
  const badgeTokens = shot.taste === 'balanced' ? BALANCED_BADGE_TOKENS : {};
  return {
    title: `${formatFixed(shot.seconds, 1)} s · ${TASTE_LABELS[shot.taste]}`,
    subtitle: `${formatWeights(shot)}${grindText}\n${formatDateTime(shot.createdAt)}`,
    leading: <IconBadge name={TASTE_ICONS[shot.taste]} size={40} {...badgeTokens} />,
  };
}
