import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Row';
import { calculateBlendCosting } from '../../domain/blend/blendCost';
import { formatMoney } from '../../domain/blend/money';
import { formatDecimal } from '../../domain/numbers/decimal';
import { ShareRing } from './ShareRing';

/** `blend` is null while the form is incomplete. Both states are as high as the ring. */
export function BlendHero({ blend, sharePcts, remainderPct }) {
  return (
    <HeroCard>
      <Row canWrap>
        <View accessible style={styles.price}>
          <AppText variant="overline" color="accent">
            Sell price
          </AppText>
          <AppText variant={blend ? 'readout' : 'title'}>
            {blend
              ? formatMoney(calculateBlendCosting(blend).sellPriceMinor, blend.currency)
              : 'No price yet'}
          </AppText>
          <AppText variant="small" color="textMuted">
            {blend ? 'a drink, before tax' : 'Fill in the form below'}
          </AppText>
        </View>
        <ShareRing
          sharePcts={sharePcts}
          size={92}
          label={`${formatDecimal(100 - remainderPct, 2)}%`}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, flexShrink: 1 },
});
