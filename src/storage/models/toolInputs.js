import * as v from 'valibot';

import { defineValueModel } from '../defineModel';

/** The last inputs of each tool, by tool id. `useToolInputs` validates each tool's entry. */
export const toolInputsModel = defineValueModel({
  name: 'toolInputs',
  label: 'your last tool settings',
  schema: v.record(v.string(), v.unknown()),
  defaultData: {},
});
