import { View } from 'react-native';
import Svg from 'react-native-svg';

import { RadarChart } from '../../components/charts/RadarChart';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/screen/Screen';
import { formatCuppingTotal, getCuppingGrade } from '../../domain/cupping/cuppingScore';
import { formatDateTime } from '../../domain/dates/formatDate';
import { formatCount } from '../../domain/text/formatCount';
import { useModelData } from '../../hooks/useCollection';
import { cuppingSessionModel } from '../../storage/models/cuppingSession';
import { reviewModel } from '../../storage/models/review';

const THUMBNAIL_SIZE = 56;
const THUMBNAIL_LAYOUT = { centerX: 28, centerY: 29, radius: 27 };

const EMPTY_STATE = {
  icon: 'flower-outline',
  title: 'No sessions yet',
  message: 'Score a coffee and save it. Your cuppings collect here, ready to compare.',
  actionLabel: 'Cup a coffee',
};

export function CuppingHistoryScreen({ navigation }) {
  const reviews = useModelData(reviewModel);

  function getRowProps({ id, sampleName, scores, total, createdAt }) {
    return {
      title: sampleName,
      subtitle: `${formatCuppingTotal(total)} points · ${getCuppingGrade(total)}\n${formatDateTime(createdAt)}`,
      leading: (
        <View aria-hidden>
          <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
            <RadarChart layout={THUMBNAIL_LAYOUT} scores={scores} />
          </Svg>
        </View>
      ),
      onPress: () => navigation.navigate('Cupping', { sessionId: id }),
    };
  }

  function getDeletePrompt({ id, sampleName }) {
    const title = `Delete “${sampleName}”?`;
    const reviewCount = reviews.filter((review) => review.cuppingSessionId === id).length;
    if (reviewCount === 0) return { title };
    const message = `This session is linked to ${formatCount(reviewCount, 'review')}. Your reviews stay, without this cupping score.`;
    return { title, message };
  }

  return (
    <Screen title="Past sessions" isScrollable={false}>
      <RecordList
        model={cuppingSessionModel}
        emptyState={EMPTY_STATE}
        getRowProps={getRowProps}
        getDeletePrompt={getDeletePrompt}
      />
    </Screen>
  );
}
