import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { UNITS } from '../../domain/converter/units';
import { formatFieldText } from '../../domain/numbers/formatFieldText';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const ICONS_BY_CATEGORY = {
  weight: 'scale-outline',
  volume: 'beaker-outline',
  temperature: 'thermometer-outline',
};

/** `result` is null while `value` is empty or invalid. */
export function ConversionHero({ categoryId, value, fromUnitId, toUnitId, result }) {
  const toUnit = UNITS[toUnitId];
  useAnnouncement(result && `${result.text} ${toUnit.symbol}`);
  return (
    <HeroCard style={styles.card}>
      <Row>
        <View accessible style={styles.fill}>
          <AppText variant="smallStrong" color="accent">
            {result
              ? `${formatFieldText(value, '.')} ${UNITS[fromUnitId].symbol} is`
              : 'Enter a value to convert'}
          </AppText>
          <Row canWrap style={styles.readout}>
            <AppText variant="readout" style={styles.number}>
              {result?.text ?? '–'}
            </AppText>
            <AppText color="textMuted">{toUnit.symbol}</AppText>
          </Row>
          {result?.preciseText ? (
            <AppText
              variant="small"
              color="textMuted"
            >{`About ${result.preciseText} ${toUnit.symbol}`}</AppText>
          ) : null}
        </View>
        <IconBadge name={ICONS_BY_CATEGORY[categoryId]} size={64} />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // Tall enough for the optional third line, so that the field below does not move while typing.
  card: { minHeight: 132, justifyContent: 'center' },
  fill: { flex: 1 },
  readout: { alignItems: 'baseline', rowGap: 0 },
  number: { flexShrink: 1 },
});
