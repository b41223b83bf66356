import { View } from 'react-native';
import Svg from 'react-native-svg';

import { formatCuppingTotal, getCuppingGrade } from '../domain/cupping/cuppingScore';
import { formatDateTime } from '../domain/dates/formatDate';
import { RadarChart } from './charts/RadarChart';

const THUMBNAIL_SIZE = 56;
const THUMBNAIL_LAYOUT = { centerX: 28, centerY: 29, radius: 27 };

/** Returns the ListRow props that describe a cupping session. */
export function getCuppingRowProps({ sampleName, scores, total, createdAt }) {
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
  };
}
