import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Photo } from '../../components/Photo';
import { Row } from '../../components/Row';
import { FONTS, RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { TIER_TITLES } from '../../curriculum/lessonFormat';
import { getLesson, getModule, isProLesson } from '../../curriculum/outline';
import { markMatches } from '../../domain/assistant/markMatches';
import { bindUnits } from '../../domain/text/bindUnits';
import { useIsPro } from '../../hooks/useEntitlement';
import { ReplyBubble } from './Bubbles';

export function Answer({ chunk, terms, relatedLessonIds }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isLocked = (lessonId) => !isPro && isProLesson(lessonId);
  const getLabel = (lessonId) =>
    `${getLesson(lessonId).title}${isLocked(lessonId) ? ', needs Pro' : ''}`;
  const { lessonId, tier } = chunk;
  const lesson = getLesson(lessonId);

  return (
    <>
      <ReplyBubble>
        {chunk.heading ? <AppText variant="heading">{chunk.heading}</AppText> : null}
        <AppText variant="lesson" selectable>
          {markMatches(bindUnits(chunk.text), terms).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} style={styles.match}>
                {text}
              </Text>
            ) : (
              text
            )
          )}
        </AppText>
        <ListRow
          aria-label={`Source: ${getLabel(lessonId)}`}
          leading={<Photo photoId={lesson.photoIds[0]} style={styles.photo} />}
          title={lesson.title}
          subtitle={`${getModule(lesson.moduleId).title} · ${TIER_TITLES[tier]}`}
          trailing={<Icon name={isLocked(lessonId) ? 'lock-closed' : 'arrow-forward'} size={18} />}
          onPress={() => navigation.navigate('Lesson', { lessonId, tier })}
          style={styles.source}
        />
      </ReplyBubble>
      {relatedLessonIds.length > 0 && (
        <AppText variant="caption" color="textMuted">
          Related lessons
        </AppText>
      )}
      <Row canWrap>
        {relatedLessonIds.map((relatedId) => (
          <Chip
            key={relatedId}
            aria-label={getLabel(relatedId)}
            label={getLesson(relatedId).title}
            icon={isLocked(relatedId) ? 'lock-closed' : null}
            onPress={() => navigation.navigate('Lesson', { lessonId: relatedId })}
          />
        ))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { fontFamily: FONTS.semibold, color: colors.accent },
  source: {
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.inner,
    backgroundColor: colors.surfaceMuted,
  },
  photo: { width: 46, height: 46, borderRadius: 10 },
}));
