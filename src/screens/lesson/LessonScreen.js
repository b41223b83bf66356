import { useRef } from 'react';
import { View } from 'react-native';

import { NotFoundScreen } from '../../components/screen/NotFoundScreen';
import { Screen } from '../../components/screen/Screen';
import { TIER_TITLES } from '../../curriculum/lessonFormat';
import { loadLesson } from '../../curriculum/lessons';
import { getLesson } from '../../curriculum/outline';
import { BasicsTier } from './BasicsTier';
import { LessonFooter } from './LessonFooter';
import { LessonIntro } from './LessonIntro';
import { LessonMarkdown } from './LessonMarkdown';
import { ReferenceList } from './ReferenceList';
import { Tier } from './Tier';

const TIER_ICONS = {
  basics: 'cafe-outline',
  more: 'layers-outline',
  deep: 'telescope-outline',
  references: 'library-outline',
};

function TierContent({ lesson, tier }) {
  if (tier === 'basics') return <BasicsTier lesson={lesson} />;
  if (tier === 'references') return <ReferenceList references={lesson.references} />;
  return <LessonMarkdown text={lesson[tier]} />;
}

/** `params.tier`, if given, is the tier to open and scroll to instead of Basics. */
export function LessonScreen({ params }) {
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  if (!getLesson(params.lessonId)) return <NotFoundScreen />;

  const lesson = loadLesson(params.lessonId);
  const tiers = Object.keys(TIER_TITLES);
  const initialTier = tiers.includes(params.tier) ? params.tier : 'basics';

  function scrollToTier(event) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  return (
    <Screen title={lesson.title} scrollRef={scrollRef} footer={<LessonFooter lesson={lesson} />}>
      <LessonIntro lesson={lesson} />
      {tiers.map((tier) => (
        <View key={tier} onLayout={tier === params.tier ? scrollToTier : undefined}>
          <Tier
            title={TIER_TITLES[tier]}
            icon={TIER_ICONS[tier]}
            badge={tier === 'basics' ? 'In the check' : null}
            isInitiallyOpen={tier === initialTier}
          >
            <TierContent lesson={lesson} tier={tier} />
          </Tier>
        </View>
      ))}
    </Screen>
  );
}
