import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldFrame } from '../../../components/FieldFrame';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useServices } from '../../../context/services';
import { getVerdict, STAR_VALUES } from '../../../domain/reviews/rating';
import { formatCount } from '../../../domain/text/formatCount';

/** `stars` is null until the user chooses. */
export function RatingField({ stars, errorMessage, onChange }) {
  const { haptics } = useServices();

  function selectStars(value) {
    haptics.playSelection();
    onChange(value);
  }

  return (
    <FieldFrame errorMessage={errorMessage}>
      <Row isSpread canWrap>
        <AppText aria-hidden variant="caption" color="textMuted">
          Rating
        </AppText>
        {stars !== null && (
          <AppText variant="captionStrong" color="accent">
            {getVerdict(stars)}
          </AppText>
        )}
      </Row>
      <Row role="radiogroup" aria-label="Rating" gap={0}>
        {STAR_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={formatCount(value, 'star')}
            aria-checked={value === stars}
            onPress={() => selectStars(value)}
            style={styles.star}
          >
            <Icon name={value <= (stars ?? 0) ? 'star' : 'star-outline'} size={34} color="star" />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  star: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
