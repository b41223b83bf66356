import { useEffect, useState } from 'react';
import * as v from 'valibot';

import { toolInputsModel } from '../storage/models/toolInputs';
import { useCollection } from './useCollection';

function rememberInputs(collection, toolId, inputs) {
  collection
    .update((data) => (data[toolId] === inputs ? data : { ...data, [toolId]: inputs }))
    // The tool works without this write, and the next change retries it.
    .catch(() => {});
}

/**
 * `useState` whose value is remembered under `toolId`. A stored value that fails `schema` is
 * replaced by `defaultInputs`; `getInitialInputs(inputs)`, if given, adjusts it on mount.
 * The third result, `resetInputs()`, restores `defaultInputs`, even as the screen closes.
 */
export function useToolInputs(toolId, { schema, defaultInputs, getInitialInputs }) {
  const collection = useCollection(toolInputsModel);
  const [inputs, setInputs] = useState(() => {
    const storedInputs = collection.getData()[toolId];
    const validInputs = v.is(schema, storedInputs) ? storedInputs : defaultInputs;
    return getInitialInputs?.(validInputs) ?? validInputs;
  });

  // After a failed read the initial inputs are only defaults, and must not replace the stored ones.
  const [fallbackInputs] = useState(() => (collection.isReady() ? null : inputs));

  useEffect(() => {
    if (inputs !== fallbackInputs) rememberInputs(collection, toolId, inputs);
  }, [collection, toolId, inputs, fallbackInputs]);

  function resetInputs() {
    setInputs(defaultInputs);
    rememberInputs(collection, toolId, defaultInputs);
  }

  return [inputs, setInputs, resetInputs];
}
