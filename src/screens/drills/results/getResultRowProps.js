import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatDateTime } from '../../../domain/dates/formatDate';
import { DrillStars } from './DrillStars';
import { formatResultSummary } from './formatResult';

/** Returns the ListRow props of a row that opens `result`. */
export function getResultRowProps(result, navigation) {
  return {
    leading: (
      <View style={styles.score}>
        <AppText variant="number">{result.score}</AppText>
        <DrillStars score={result.score} size={11} />
      </View>
    ),
    title: formatResultSummary(result),
    subtitle: formatDateTime(result.at),
    onPress: () => navigation.navigate('DrillResult', { resultId: result.id }),
  };
}

const styles = StyleSheet.create({
  score: { minWidth: 48, alignItems: 'center' },
});
