import { useState } from 'react';

import { useModelData } from './useCollection';

/**
 * Returns the record of `model` that has `id`, or undefined. It keeps returning a record that is
 * deleted meanwhile, so that a screen does not turn into "Not found" while it closes.
 */
export function useRecord(model, id) {
  const record = useModelData(model).find((other) => other.id === id);
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) setLastRecord(record);
  return record ?? lastRecord;
}
