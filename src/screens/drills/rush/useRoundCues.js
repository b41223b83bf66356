import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../../context/services';
import { RUSH_DRINKS } from '../../../domain/rush/menu';
import { RULES } from '../../../domain/rush/rules';

function formatAttempt({ drinkId, ruleIds }) {
  if (ruleIds.length === 0) return `${RUSH_DRINKS[drinkId].name} served.`;
  return `Not quite. ${ruleIds.map((ruleId) => RULES[ruleId].title).join('. ')}.`;
}

/** Plays a haptic and a screen reader announcement for each new ticket and each serve. */
export function useRoundCues({ tickets, attempts, elapsedMs }) {
  const { haptics } = useServices();
  const lastAttempt = attempts.at(-1);
  const arrivedCount = tickets.filter((ticket) => ticket.arrivalMs <= elapsedMs).length;

  useEffect(() => {
    haptics.playImpact('light');
    AccessibilityInfo.announceForAccessibility('New ticket.');
  }, [haptics, arrivedCount]);

  useEffect(() => {
    if (!lastAttempt) return;
    haptics.playNotification(lastAttempt.ruleIds.length === 0 ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(formatAttempt(lastAttempt));
  }, [haptics, lastAttempt]);
}
