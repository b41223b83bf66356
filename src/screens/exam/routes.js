import { certificateModel } from '../../storage/models/certificate';
import { examRequestModel } from '../../storage/models/examRequest';

export const examRoutes = [
  {
    name: 'Exam',
    path: 'exam',
    tabName: 'Profile',
    models: [examRequestModel],
    optionalModels: [certificateModel],
    getComponent: () => require('./ExamScreen').ExamScreen,
  },
  {
    name: 'ExamRequests',
    path: 'exam/requests',
    tabName: 'Profile',
    models: [examRequestModel],
    getComponent: () => require('./ExamRequestsScreen').ExamRequestsScreen,
  },
  {
    name: 'ExamRequest',
    path: 'exam/requests/:requestId',
    tabName: 'Profile',
    models: [examRequestModel],
    getComponent: () => require('./ExamRequestScreen').ExamRequestScreen,
  },
];
