import { StyleSheet, View } from 'react-native';

import { expo as appConfig } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Deferred } from '../../components/Deferred';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { TabHeader } from '../../components/screen/TabHeader';
import { Seal } from '../../components/Seal';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';
import { formatCount } from '../../domain/text/formatCount';
import { useModelData } from '../../hooks/useCollection';
import { PROGRESS_MODELS } from '../../hooks/useCourseProgress';
import { useModelStatuses } from '../../hooks/useModelStatuses';
import { examRequestModel } from '../../storage/models/examRequest';
import { DeleteDataRow } from './DeleteDataRow';
import { ProgressSection } from './ProgressSection';
import { SubscriptionSection } from './SubscriptionSection';

function describeExamRequests(requests) {
  if (requests.length === 0) return 'Ask for a proctored exam';
  const draftCount = requests.filter((request) => request.status === 'draft').length;
  return `${requests.length - draftCount} sent, ${formatCount(draftCount, 'draft')}`;
}

export function ProfileScreen({ navigation }) {
  const examRequests = useModelData(examRequestModel);
  const isProgressReadable = useModelStatuses(PROGRESS_MODELS).every(
    (status) => status === 'ready'
  );

  return (
    <Screen>
      <TabHeader overline="All on this phone" title="Profile" />
      {isProgressReadable && <ProgressSection />}
      <ListCard>
        <ListRow
          icon="school-outline"
          title="Exam requests"
          subtitle={describeExamRequests(examRequests)}
          onPress={() => navigation.navigate('ExamRequests')}
        />
      </ListCard>
      <SubscriptionSection />
      <Deferred>
        <SectionHeader title="Your data" />
        <ListCard>
          <ListRow
            icon="archive-outline"
            title="Backup"
            subtitle="Export a copy, or restore one"
            onPress={() => navigation.navigate('Backup')}
          />
          <DeleteDataRow />
        </ListCard>
        <SectionHeader title="About" />
        <ListCard>
          <ListRow
            icon="images-outline"
            title="Credits"
            onPress={() => navigation.navigate('Credits')}
          />
          <ListRow
            icon="document-text-outline"
            title="Terms"
            onPress={() => navigation.navigate('Terms')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
        <View style={styles.version}>
          <Seal size={40} />
          <AppText variant="caption" color="textMuted">{`Demitasse ${appConfig.version}`}</AppText>
        </View>
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.md },
});
