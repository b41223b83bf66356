import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Row';
import { MATERIALS } from '../../constants/materials';
import { DARK_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { calculateBlendCosting } from '../../domain/blend/blendCost';
import { formatMoney } from '../../domain/blend/money';
import { formatDecimal } from '../../domain/numbers/decimal';
import { ColorDot } from './ColorDot';
import { ShareRing } from './ShareRing';

const PRICE_PARTS = [
  { key: 'costPerShotMinor', label: 'Cost per shot', color: DARK_COLORS.text },
  { key: 'extrasMinor', label: 'Extras', color: MATERIALS.steelDark },
  { key: 'profitMinor', label: 'You keep', color: DARK_COLORS.success },
];

function Figure({ label, text, color }) {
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
export function BlendHero({ blend, sharePcts, remainderPct }) {
  const amounts = blend && { ...calculateBlendCosting(blend), extrasMinor: blend.extrasMinor };
  const formatAmount = (key) => (amounts ? formatMoney(amounts[key], blend.currency) : '–');
  const barParts = PRICE_PARTS.filter(({ key }) => amounts?.[key] > 0);

  return (
    <HeroCard>
      <Row isSpread canWrap>
        <View accessible style={styles.price}>
          <AppText variant="overline" color="accent">
            Sell price
          </AppText>
          <AppText variant="readout">{formatAmount('sellPriceMinor')}</AppText>
          <AppText variant="small" color="textMuted">
            a drink, before tax
          </AppText>
        </View>
        <ShareRing
          sharePcts={sharePcts}
          size={96}
          label={`${formatDecimal(100 - remainderPct, 2)}%`}
        />
      </Row>
      <View style={[styles.bar, barParts.length === 0 && styles.emptyBar]}>
        {barParts.map(({ key, color }) => (
          <View key={key} style={{ flexGrow: amounts[key], backgroundColor: color }} />
        ))}
      </View>
      <Row isSpread canWrap>
        {PRICE_PARTS.map(({ key, label, color }) => (
          <Figure key={key} label={label} color={color} text={formatAmount(key)} />
        ))}
      </Row>
      <Row canWrap style={styles.kiloFigures}>
        <Figure label="Blend cost per kg" text={formatAmount('costPerKgMinor')} />
        <Figure label="Sell price per kg" text={formatAmount('pricePerKgMinor')} />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  price: { flexShrink: 1 },
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: RADIUS.full, overflow: 'hidden' },
  emptyBar: { backgroundColor: DARK_COLORS.track },
  figure: { flexGrow: 1, maxWidth: '100%' },
  kiloFigures: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: DARK_COLORS.border },
});
