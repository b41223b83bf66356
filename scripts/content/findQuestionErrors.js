const normalizePrompt = (prompt) => prompt.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '');

function findDuplicates(lessons, fieldName, normalizeValue) {
  const filePathByValue = new Map();
  const errors = [];
  for (const { filePath, questions } of lessons) {
    questions.forEach((question, index) => {
      const value = normalizeValue(question[fieldName]);
      if (filePathByValue.has(value)) {
        const location = `${filePath}: questions.${index}.${fieldName}`;
        errors.push(`${location}: Duplicate of a question in ${filePathByValue.get(value)}`);
      }
      filePathByValue.set(value, filePath);
    });
  }
  return errors;
}

/** Returns an error for each question whose id or prompt repeats an earlier question's. */
export function findQuestionErrors(lessons) {
  return [
    ...findDuplicates(lessons, 'id', String),
    ...findDuplicates(lessons, 'prompt', normalizePrompt),
  ];
}
