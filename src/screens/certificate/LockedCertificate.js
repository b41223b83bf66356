import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckBadge } from '../../components/CheckBadge';
import { LetterBadge } from '../../components/LetterBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { formatCount } from '../../domain/text/formatCount';
import { useIsPro } from '../../hooks/useEntitlement';
import { CertificatePreview } from './CertificatePreview';

export function LockedCertificate({ moduleSummaries }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const remaining = moduleSummaries.filter((summary) => !summary.isPassed);
  const passedCount = moduleSummaries.length - remaining.length;
  const openModule = (module) => navigation.navigate('Module', { moduleId: module.id });

  return (
    <Screen
      title="Certificate"
      footer={
        <Button
          label={`Go to ${remaining[0].module.title}`}
          onPress={() => openModule(remaining[0].module)}
        />
      }
    >
      <View>
        <AppText
          variant="overline"
          color="accent"
          align="center"
        >{`${passedCount} of ${moduleSummaries.length} modules passed`}</AppText>
        <AppText
          variant="display"
          role="heading"
          align="center"
        >{`${formatCount(remaining.length, 'check')} to go`}</AppText>
      </View>
      <CertificatePreview dateText="Not earned yet" idText="Locked" />
      <SectionHeader title="Still to pass" />
      <ListCard>
        {remaining.map(({ module, doneCount, bestScore }) => (
          <ListRow
            key={module.id}
            leading={<LetterBadge text={module.order} />}
            title={module.title}
            subtitle={`${doneCount} of ${module.lessonIds.length} lessons done`}
            trailing={<CheckBadge bestScore={bestScore} isLocked={module.isPro && !isPro} />}
            onPress={() => openModule(module)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
