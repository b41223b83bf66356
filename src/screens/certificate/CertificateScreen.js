import { MODULES } from '../../curriculum/outline';
import { getCompletionTime } from '../../domain/certificate/certificate';
import { useModelData } from '../../hooks/useCollection';
import { useCourseProgress } from '../../hooks/useCourseProgress';
import { certificateModel } from '../../storage/models/certificate';
import { EarnedCertificate } from './EarnedCertificate';
import { LockedCertificate } from './LockedCertificate';

export function CertificateScreen() {
  const { moduleSummaries, attempts } = useCourseProgress();
  const storedCertificate = useModelData(certificateModel);
  const completedAt = getCompletionTime(MODULES, attempts);

  if (!storedCertificate && !completedAt)
    return <LockedCertificate moduleSummaries={moduleSummaries} />;
  return <EarnedCertificate storedCertificate={storedCertificate} completedAt={completedAt} />;
}
