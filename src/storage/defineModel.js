import * as v from 'valibot';

import { KEY_PREFIX } from '../constants/storage';

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** Returns the schema of a number from `min` to `max`, inclusive. */
export function createRangeSchema({ min, max }) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

/**
 * `name` is the storage key's suffix and `label` is what messages call the data ("your reviews").
 * `migrations[n]` converts the data of version n + 1 to version n + 2.
 */
function defineModel({ name, migrations = [], ...model }) {
  return { ...model, name, migrations, key: KEY_PREFIX + name, version: migrations.length + 1 };
}

/** Defines a model whose data is an array of records that match `schema`. */
export function defineListModel({ idField = 'id', ...model }) {
  return defineModel({ ...model, idField, isList: true, defaultData: [] });
}

/** Defines a model whose data is one value that matches `schema`, or `defaultData`. */
export function defineValueModel({ schema, defaultData = null, ...model }) {
  const dataSchema = defaultData === null ? v.nullable(schema) : schema;
  return defineModel({ ...model, schema: dataSchema, isList: false, defaultData });
}
