import { getPhotoNames } from '../../../storage/backup/format';

const CATEGORIES = [
  { label: 'Lessons opened', modelNames: ['lessonProgress'] },
  { label: 'Check results', modelNames: ['checkAttempt'] },
  { label: 'Certificate', modelNames: ['certificate'] },
  { label: 'Recipes and shots', modelNames: ['recipe', 'shotRecord'] },
  { label: 'Cuppings', modelNames: ['cuppingSession'] },
  {
    label: 'Pro tool records',
    modelNames: ['blend', 'drillResult', 'extractionCalc', 'waterTest'],
  },
  { label: 'Exam requests', modelNames: ['examRequest'] },
  { label: 'Reviews', modelNames: ['review'] },
];

function countRecords([model, data]) {
  if (model.isList) return data.length;
  return data === null ? 0 : 1;
}

/** Returns `[{ label, count }]` for the Map `dataByModel`. */
export function countContents(dataByModel, photoCount = getPhotoNames(dataByModel).length) {
  const rows = CATEGORIES.map(({ label, modelNames }) => {
    const counts = [...dataByModel]
      .filter(([model]) => modelNames.includes(model.name))
      .map(countRecords);
    return { label, count: counts.reduce((total, count) => total + count, 0) };
  });
  return [...rows, { label: 'Photos', count: photoCount }];
}
