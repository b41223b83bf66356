import * as v from 'valibot';

import { TOOL_IDS } from '../../src/constants/tools';

const MIN_REFERENCE_COUNT = 2;
const MIN_QUESTION_COUNT = 5;
const OPTION_COUNT = 4;

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('Expected non-empty text'));
const idSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id')
);

function createListSchema(itemSchema, minLength) {
  return v.pipe(v.array(itemSchema), v.minLength(minLength, `Expected at least ${minLength}`));
}

const referenceSchema = v.strictObject({
  title: textSchema,
  source: textSchema,
  url: v.pipe(v.string(), v.url(), v.regex(/^https?:/, 'Expected an http or https URL')),
  kind: v.picklist(['industry', 'journal']),
});

const questionSchema = v.strictObject({
  id: idSchema,
  prompt: textSchema,
  options: v.pipe(
    v.array(textSchema),
    v.length(OPTION_COUNT, `Expected exactly ${OPTION_COUNT} options`),
    v.check((options) => new Set(options).size === options.length, 'Expected distinct options')
  ),
  correctIndex: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(OPTION_COUNT - 1)),
  explanation: textSchema,
});

export const frontMatterSchema = v.strictObject({
  title: textSchema,
  summary: textSchema,
  keywords: createListSchema(textSchema, 1),
  photoIds: createListSchema(idSchema, 1),
  photoCaption: textSchema,
  diagramIds: createListSchema(idSchema, 1),
  toolIds: v.optional(v.array(v.picklist(TOOL_IDS)), []),
  references: createListSchema(referenceSchema, MIN_REFERENCE_COUNT),
  questions: createListSchema(questionSchema, MIN_QUESTION_COUNT),
});

export const moduleManifestSchema = v.array(
  v.strictObject({
    id: idSchema,
    title: textSchema,
    summary: textSchema,
    isPro: v.boolean(),
    coverPhotoId: idSchema,
    lessonIds: createListSchema(idSchema, 1),
  })
);

export const photoManifestSchema = v.array(
  v.strictObject({
    id: idSchema,
    fileName: textSchema,
    description: textSchema,
    author: v.nullable(textSchema),
    license: textSchema,
    licenseScope: v.picklist(['image', 'package']),
    copyrightHolder: v.nullable(textSchema),
    sourcePackage: v.nullable(textSchema),
    sourceUrl: v.nullable(textSchema),
  })
);

/** Returns `{ output, errors }`. Each error names `filePath` and the invalid field. */
export function validateSource(schema, value, filePath) {
  const result = v.safeParse(schema, value);
  if (result.success) return { output: result.output, errors: [] };
  const errors = result.issues.map(
    (issue) => `${filePath}: ${v.getDotPath(issue) ?? 'root'}: ${issue.message}`
  );
  return { output: null, errors };
}
