import * as v from 'valibot';

import { defineValueModel, timestampSchema } from '../defineModel';

export const entitlementModel = defineValueModel({
  name: 'entitlement',
  label: 'your subscription status',
  schema: v.object({
    pro: v.boolean(),
    plan: v.nullable(v.picklist(['monthly', 'yearly'])),
    expiresAt: v.nullish(timestampSchema),
    lastCheckedAt: timestampSchema,
  }),
});
