import { useMemo } from 'react';

import { sortNewestFirst } from '../../../domain/drills/results';
import { useModelData } from '../../../hooks/useCollection';
import { drillResultModel } from '../../../storage/models/drillResult';

/** Returns the saved results of `tool` ('steam' or 'rush'), newest first. */
export function useDrillResults(tool) {
  const results = useModelData(drillResultModel);
  return useMemo(
    () => sortNewestFirst(results.filter((result) => result.tool === tool)),
    [results, tool]
  );
}
