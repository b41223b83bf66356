import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RADIUS, SPACING } from '../../constants/theme';
import { UNITS } from '../../domain/converter/units';
import { useFontScale } from '../../hooks/useFontScale';

const TILE_MIN_WIDTH = 132;

export function CommonValues({ commonValues, onSelect }) {
  const fontScale = useFontScale();
  return (
    <Row canWrap style={styles.grid}>
      {commonValues.map((commonValue) => (
        <Card
          key={commonValue.label}
          onPress={() => onSelect(commonValue)}
          style={[styles.tile, { width: TILE_MIN_WIDTH * fontScale }]}
        >
          <AppText variant="bodyStrong">{`${commonValue.value} ${UNITS[commonValue.fromUnitId].symbol}`}</AppText>
          <AppText variant="caption" color="textMuted">
            {commonValue.label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 0,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.inner,
  },
});
