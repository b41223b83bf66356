import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/theme';
import { calculateBlendCosting } from '../../domain/blend/blendCost';
import { formatMoney } from '../../domain/blend/money';
import { ColorDot } from './ColorDot';

const PRICE_PARTS = [
  { key: 'costPerShotMinor', label: 'Cost per shot', color: 'text' },
  { key: 'extrasMinor', label: 'Extras', color: 'star' },
  { key: 'profitMinor', label: 'You keep', color: 'success' },
];

function Figure({ label, text, color }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.figure}>
      <Row gap={SPACING.xs}>
        {color ? <ColorDot color={color} /> : null}
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
      </Row>
      <AppText variant="bodyStrong">{text}</AppText>
    </View>
  );
}

/** `blend` is null while the form is incomplete; the amounts then show as dashes. */
export function PriceBreakdown({ blend }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const amounts = blend && { ...calculateBlendCosting(blend), extrasMinor: blend.extrasMinor };
  const formatAmount = (key) => (amounts ? formatMoney(amounts[key], blend.currency) : '–');
  const barParts = PRICE_PARTS.filter(({ key }) => amounts?.[key] > 0);

  return (
    <Card>
      <AppText variant="overline" color="accent">
        Where the price goes
      </AppText>
      <View style={[styles.bar, barParts.length === 0 && styles.emptyBar]}>
        {barParts.map(({ key, color }) => (
          <View key={key} style={{ flexGrow: amounts[key], backgroundColor: colors[color] }} />
        ))}
      </View>
      <Row isSpread canWrap>
        {PRICE_PARTS.map(({ key, label, color }) => (
          <Figure key={key} label={label} color={colors[color]} text={formatAmount(key)} />
        ))}
      </Row>
      <Row canWrap style={styles.kiloFigures}>
        <Figure label="Blend cost per kg" text={formatAmount('costPerKgMinor')} />
        <Figure label="Sell price per kg" text={formatAmount('pricePerKgMinor')} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: RADIUS.full, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.track },
  figure: { flexGrow: 1, maxWidth: '100%' },
  kiloFigures: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
