import { useEffect, useState } from 'react';
import * as v from 'valibot';

import { toolInputsModel } from '../storage/models/toolInputs';
import { useCollection } from './useCollection';

/**
 * `useState` whose value is remembered under `toolId`. A stored value that fails `schema` is
 * replaced by `defaultInputs`; `initialInputs`, if given, takes precedence over both.
 */
export function useToolInputs(toolId, { schema, defaultInputs, initialInputs }) {
  const collection = useCollection(toolInputsModel);
  const [inputs, setInputs] = useState(() => {
    const storedInputs = collection.getData()[toolId];
    return initialInputs ?? (v.is(schema, storedInputs) ? storedInputs : defaultInputs);
  });

  useEffect(() => {
    collection
      .update((data) => (data[toolId] === inputs ? data : { ...data, [toolId]: inputs }))
      // The tool works without this write, and the next change retries it.
      .catch(() => {});
  }, [collection, toolId, inputs]);

  return [inputs, setInputs];
}
