import { isProLesson } from '../../curriculum/outline';
import { lessonProgressModel } from '../../storage/models/lessonProgress';

export const lessonRoutes = [
  {
    name: 'Lesson',
    path: 'lessons/:lessonId',
    tabName: 'Learn',
    optionalModels: [lessonProgressModel],
    requiresPro: ({ lessonId }) => isProLesson(lessonId),
    getComponent: () => require('./LessonScreen').LessonScreen,
  },
];
