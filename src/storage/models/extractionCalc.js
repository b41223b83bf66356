import * as v from 'valibot';

import { EXTRACTION_RULES } from '../../domain/extraction/extractionYield';
import { BREW_STYLES } from '../../domain/extraction/extractionZone';
import { createRangeSchema, defineListModel, idSchema, timestampSchema } from '../defineModel';

export const brewStyleSchema = v.picklist(Object.keys(BREW_STYLES));

export const extractionCalcModel = defineListModel({
  name: 'extractionCalc',
  label: 'your extraction results',
  schema: v.object({
    id: idSchema,
    brewStyle: brewStyleSchema,
    tdsPct: createRangeSchema(EXTRACTION_RULES.tdsPct),
    beverageG: createRangeSchema(EXTRACTION_RULES.beverageG),
    doseG: createRangeSchema(EXTRACTION_RULES.doseG),
    eyPct: v.pipe(v.number(), v.minValue(0)),
    at: timestampSchema,
  }),
});
