import { PROGRESS_MODELS } from '../../hooks/useCourseProgress';
import { certificateModel } from '../../storage/models/certificate';

export const certificateRoutes = [
  {
    name: 'Certificate',
    path: 'certificate',
    tabName: 'Learn',
    models: [...PROGRESS_MODELS, certificateModel],
    getComponent: () => require('./CertificateScreen').CertificateScreen,
  },
];
