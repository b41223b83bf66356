// Usage: npm run -s eval:assistant -- FILE [--json]
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';

import { askAssistant } from '../src/curriculum/assistant';
import { chunks } from '../src/curriculum/generated/assistantIndex.json';
import { createBaseline } from './assistant/baseline';
import { measureAccuracy } from './assistant/measureAccuracy';
import { validateSource } from './content/schemas';

const questionSchema = v.object({ question: v.string() });
const labelledSchema = v.object({ question: v.string(), expectedLessonIds: v.array(v.string()) });

function readCases(filePath, caseSchema) {
  // npm runs scripts in the project root, and INIT_CWD is where the user typed the command.
  const bytes = fs.readFileSync(path.resolve(process.env.INIT_CWD ?? '.', filePath));
  const { output, errors } = validateSource(
    v.array(caseSchema),
    JSON.parse(new TextDecoder().decode(bytes)),
    filePath
  );
  if (!output) throw new Error(errors.join('\n'));
  return output;
}

function rankLessons(question) {
  const answer = askAssistant(question);
  return answer ? [answer.chunk.lessonId, ...answer.relatedLessonIds] : [];
}

function printAnswers(cases) {
  const answers = cases.map(({ question }) => {
    const [lessonId = null, ...relatedLessonIds] = rankLessons(question);
    return { question, lessonId, relatedLessonIds };
  });
  console.log(JSON.stringify(answers, null, 2));
}

function printAccuracy(cases) {
  console.table({
    Assistant: measureAccuracy(cases, rankLessons),
    'Unweighted overlap': measureAccuracy(cases, createBaseline(chunks)),
  });
}

try {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1)
    throw new Error('Usage: npm run -s eval:assistant -- FILE [--json]');
  if (values.json) printAnswers(readCases(positionals[0], questionSchema));
  else printAccuracy(readCases(positionals[0], labelledSchema));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
