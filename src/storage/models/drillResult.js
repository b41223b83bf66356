import * as v from 'valibot';

import { RUSH_DRINKS } from '../../domain/rush/menu';
import { RULES } from '../../domain/rush/rules';
import { MARK_IDS, STEAMING_DRINKS, STEAMING_MODES } from '../../domain/steaming/marks';
import { createRangeSchema, defineListModel, idSchema, timestampSchema } from '../defineModel';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const steamingSettingsSchema = v.object({
  drinkId: v.picklist(Object.keys(STEAMING_DRINKS)),
  mode: v.picklist(Object.keys(STEAMING_MODES)),
});

const steamingDetailSchema = v.object({
  ...steamingSettingsSchema.entries,
  markTimesMs: v.object(v.entriesFromList(MARK_IDS, v.nullable(v.number()))),
});

const rushDetailSchema = v.object({
  servedCount: countSchema,
  eligibleCount: countSchema,
  averageWaitMs: v.nullable(v.number()),
  errors: v.array(
    v.object({
      drinkId: v.picklist(Object.keys(RUSH_DRINKS)),
      ruleId: v.picklist(Object.keys(RULES)),
    })
  ),
});

const sharedEntries = {
  id: idSchema,
  score: createRangeSchema({ min: 0, max: 100 }),
  at: timestampSchema,
};

export const drillResultModel = defineListModel({
  name: 'drillResult',
  label: 'your drill scores',
  schema: v.variant('tool', [
    v.object({ ...sharedEntries, tool: v.literal('steam'), detail: steamingDetailSchema }),
    v.object({ ...sharedEntries, tool: v.literal('rush'), detail: rushDetailSchema }),
  ]),
});
