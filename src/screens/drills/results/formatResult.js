import { formatFixed } from '../../../domain/numbers/decimal';
import { STEAMING_DRINKS, STEAMING_MODES } from '../../../domain/steaming/marks';

export function formatSteamingSettings({ drinkId, mode }) {
  return `${STEAMING_DRINKS[drinkId].name} · ${STEAMING_MODES[mode].name}`;
}

export function formatWait(waitMs) {
  return `${formatFixed(waitMs / 1000, 1)} s`;
}

export function formatResultSummary({ tool, detail }) {
  if (tool === 'steam') return formatSteamingSettings(detail);
  if (detail.servedCount === 0) return 'None served';
  return `${detail.servedCount} served · ${formatWait(detail.averageWaitMs)} wait`;
}
