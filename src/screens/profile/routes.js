import { PROGRESS_MODELS } from '../../hooks/useCourseProgress';
import { examRequestModel } from '../../storage/models/examRequest';
import { BACKUP_MODELS } from '../../storage/backup/backupModels';

export const profileRoutes = [
  {
    name: 'Profile',
    path: 'profile',
    tabIcon: 'person',
    // No model is required, so that "Delete all my data" is reachable whatever fails to load.
    optionalModels: [...PROGRESS_MODELS, examRequestModel],
    getComponent: () => require('./ProfileScreen').ProfileScreen,
  },
  {
    name: 'Backup',
    path: 'backup',
    tabName: 'Profile',
    models: BACKUP_MODELS,
    getComponent: () => require('./backup/BackupScreen').BackupScreen,
  },
];
