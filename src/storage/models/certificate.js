import * as v from 'valibot';

import { defineValueModel, timestampSchema } from '../defineModel';

export const certificateModel = defineValueModel({
  name: 'certificate',
  label: 'your certificate',
  schema: v.object({
    id: v.pipe(v.string(), v.regex(/^[0-9A-HJKMNP-TV-Z]{8}$/)),
    fullName: v.string(),
    issuedAt: timestampSchema,
    pdfPath: v.string(),
  }),
});
