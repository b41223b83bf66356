import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { InlineNumberField } from '../../components/InlineNumberField';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { getBeanLabel } from '../../domain/blend/blendForm';
import { BLEND_RULES } from '../../domain/blend/blendRules';
import { CURRENCIES } from '../../domain/blend/money';
import { BEAN_COLORS } from './beanColors';

/** The fields of the component at `index` of a `useBlendForm` result. */
export function BeanFields({ form, index }) {
  const styles = useStyles();
  const { key, name, cost, share } = form.inputs.beans[index];
  const fields = form.fields.beans[index];
  const beanLabel = getBeanLabel(fields.name.value, index);

  return (
    <View role="group" aria-label={beanLabel} style={styles.group}>
      <Row gap={SPACING.xs}>
        <View style={[styles.swatch, { backgroundColor: BEAN_COLORS[index] }]} />
        <TextField
          label="Bean name"
          placeholder={beanLabel}
          value={name}
          errorMessage={fields.name.errorMessage}
          onChangeText={(text) => form.updateBean(key, { name: text })}
          autoCapitalize="words"
          returnKeyType="done"
          style={styles.name}
        />
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={`Remove ${beanLabel}`}
          disabled={form.inputs.beans.length === 1}
          onPress={() => form.removeBean(key)}
        />
      </Row>
      <Row canWrap gap={6} style={styles.numbers}>
        <InlineNumberField
          label={BLEND_RULES.cost.label}
          prefix={CURRENCIES[form.inputs.currency].symbol}
          value={cost}
          errorMessage={fields.cost.isEmpty ? null : fields.cost.errorMessage}
          onChangeText={(text) => form.updateBean(key, { cost: text })}
        />
        <InlineNumberField
          label={BLEND_RULES.share.label}
          unit="%"
          value={share}
          errorMessage={fields.share.isEmpty ? null : fields.share.errorMessage}
          onChangeText={(text) => form.updateBean(key, { share: text })}
          onStep={(direction) => form.stepShare({ key, share }, direction)}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    gap: 6,
    padding: 6,
    borderRadius: RADIUS.card + 6,
    backgroundColor: colors.surfaceMuted,
  },
  swatch: { width: 18, height: 18, marginHorizontal: SPACING.sm, borderRadius: RADIUS.full },
  name: { flex: 1 },
  numbers: { alignItems: 'stretch' },
}));
