import questions from './generated/questions.json';

const questionsById = new Map(questions.map((question) => [question.id, question]));

/** Returns undefined for a question that a later edition of the course removed. */
export function getQuestion(questionId) {
  return questionsById.get(questionId);
}

export function getModuleQuestions(moduleId) {
  return questions.filter((question) => question.moduleId === moduleId);
}
