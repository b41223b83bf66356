import { View } from 'react-native';

import { PLAN_LABELS } from '../../billing/messages';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';

export function PlanOption({ product, savingsPct, isSelected, ...props }) {
  const styles = useStyles();
  const { name, period } = PLAN_LABELS[product.plan];

  return (
    <Card
      role="radio"
      aria-label={`${name}, ${product.displayPrice} a ${period}`}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      {...props}
    >
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} color="accent" />
      <Row isSpread canWrap style={styles.body}>
        <Row canWrap style={styles.name}>
          <AppText variant="bodyStrong">{name}</AppText>
          {savingsPct > 0 && <Pill label={`Save ${savingsPct}%`} tone="accent" />}
        </Row>
        <View>
          <AppText variant="bodyStrong" align="right">
            {product.displayPrice}
          </AppText>
          <AppText variant="caption" color="textMuted" align="right">{`a ${period}`}</AppText>
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderWidth: 2,
  },
  selected: { borderColor: colors.accent },
  body: { flex: 1 },
  name: { flexShrink: 1 },
}));
