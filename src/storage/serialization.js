import * as v from 'valibot';

import { MAX_VALUE_BYTES } from '../constants/storage';
import { StorageError } from './StorageError';

const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.unknown(),
});

function keepValidData(model, data) {
  if (!model.isList) return { data: v.parse(model.schema, data), isDamaged: false };
  const validRecords = data.filter((record) => v.is(model.schema, record));
  return { data: validRecords, isDamaged: validRecords.length < data.length };
}

/**
 * Parses, migrates and validates the stored `text` of `model`. Returns `{ data, isDamaged }`, where
 * `data` holds whatever was valid. Throws a StorageError if a newer release wrote `text`.
 */
export function parseStoredText(model, text) {
  if (text === null) return { data: model.defaultData, isDamaged: false };
  try {
    const { version, data } = v.parse(envelopeSchema, JSON.parse(text));
    if (version > model.version) {
      const message = `Key ${model.key} has version ${version}; the latest known is ${model.version}`;
      throw new StorageError('newerVersion', message);
    }
    const migrations = model.migrations.slice(version - 1);
    return keepValidData(
      model,
      migrations.reduce((oldData, migrate) => migrate(oldData), data)
    );
  } catch (error) {
    if (error instanceof StorageError) throw error;
    return { data: model.defaultData, isDamaged: true };
  }
}

/** Throws if `data` would not load again. Records that are in `validData` are not rechecked. */
export function assertValidData(model, data, validData) {
  if (!model.isList) {
    v.assert(model.schema, data);
    return;
  }
  const validRecords = new Set(validData);
  for (const record of data) {
    if (!validRecords.has(record)) v.assert(model.schema, record);
  }
}

/** Returns the text to store for `data`. Throws a StorageError if it exceeds MAX_VALUE_BYTES. */
export function serializeData(model, data) {
  const text = JSON.stringify({ version: model.version, data });
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) {
    const message = `Cannot write key ${model.key}: ${byteCount} bytes exceeds ${MAX_VALUE_BYTES}`;
    throw new StorageError('tooLarge', message);
  }
  return text;
}
