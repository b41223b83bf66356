import { MODULES } from '../curriculum/outline';
import { getDueItems } from '../domain/learning/practice';
import { practiceItemModel } from '../storage/models/practiceItem';
import { useModelData } from './useCollection';
import { useIsPro } from './useEntitlement';
import { useNowMs } from './useNowMs';

/** Returns the practice items that are due today, without those of locked modules. */
export function useDuePracticeItems() {
  const items = useModelData(practiceItemModel);
  const isPro = useIsPro();
  const nowMs = useNowMs();

  return getDueItems(
    items,
    MODULES.filter((module) => isPro || !module.isPro),
    nowMs
  );
}
