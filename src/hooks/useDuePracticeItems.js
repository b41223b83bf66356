import { useState } from 'react';

import { MODULES } from '../curriculum/outline';
import { getDueItems } from '../domain/learning/practice';
import { practiceItemModel } from '../storage/models/practiceItem';
import { useAppStateListener } from './useAppStateListener';
import { useModelData } from './useCollection';
import { useIsPro } from './useEntitlement';

/** Returns the practice items that are due today, without those of locked modules. */
export function useDuePracticeItems() {
  const items = useModelData(practiceItemModel);
  const isPro = useIsPro();
  const [foregroundMs, setForegroundMs] = useState(Date.now);
  useAppStateListener((state) => state === 'active' && setForegroundMs(Date.now()));

  return getDueItems(
    items,
    MODULES.filter((module) => isPro || !module.isPro),
    foregroundMs
  );
}
