import { press, typeText } from '../support/app';
import { answerQuestion, takeCheck } from '../support/learning';
import { defineScreens } from './defineScreens';

const IN_PROGRESS = { scenario: 'courseInProgress' };
const ALL_PASSED = { scenario: 'allModulesPassed' };
const CHECK = { ...IN_PROGRESS, path: '/learn/espresso-fundamentals/check' };

function reloadWithStoredText(key, text) {
  return async (page) => {
    await page.evaluate((entry) => localStorage.setItem(...entry), [key, text]);
    await page.reload();
    await page.getByRole('tablist').waitFor();
  };
}

defineScreens([
  { name: 'learn-first-launch', path: '/learn' },
  { name: 'learn-in-progress', path: '/learn', ...IN_PROGRESS },
  { name: 'learn-complete', path: '/learn', ...ALL_PASSED, billing: 'yearly' },
  {
    name: 'learn-damaged-data',
    path: '/learn',
    prepare: reloadWithStoredText('demitasse.lessonProgress', '{'),
  },
  {
    name: 'learn-newer-data',
    path: '/learn',
    prepare: reloadWithStoredText('demitasse.lessonProgress', '{"version":9,"data":[]}'),
  },
  { name: 'module-in-progress', path: '/learn/milk-science', ...IN_PROGRESS },
  { name: 'module-passed', path: '/learn/espresso-fundamentals', ...IN_PROGRESS },
  { name: 'lesson', path: '/lessons/coffee-plant' },
  {
    name: 'lesson-done',
    path: '/lessons/dialing-in',
    ...IN_PROGRESS,
    prepare: (page) => page.getByRole('button', { name: 'More depth' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'lesson-diagram',
    path: '/lessons/rosetta',
    billing: 'yearly',
    prepare: (page) =>
      page
        .getByTestId('lesson-diagram')
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),
  },
  { name: 'lesson-more', path: '/lessons/dialing-in?tier=more' },
  { name: 'lesson-references', path: '/lessons/coffee-plant?tier=references' },
  {
    name: 'lesson-references-offline',
    path: '/lessons/coffee-plant?tier=references',
    async prepare(page) {
      await page.waitForLoadState('networkidle');
      await page.context().setOffline(true);
    },
  },
  { name: 'check-locked', path: '/learn/coffee-origins/check' },
  { name: 'check-question', ...CHECK, prepare: (page) => answerQuestion(page, true) },
  { name: 'check-passed', ...CHECK, prepare: (page) => takeCheck(page, 9) },
  { name: 'check-failed', ...CHECK, prepare: (page) => takeCheck(page, 7) },
  {
    name: 'practice-answered',
    path: '/practice',
    ...IN_PROGRESS,
    prepare: (page) => answerQuestion(page, false),
  },
  { name: 'practice-empty', path: '/practice' },
  { name: 'certificate-locked', path: '/certificate', ...IN_PROGRESS },
  {
    name: 'certificate-earned',
    path: '/certificate',
    ...ALL_PASSED,
    prepare: (page) => typeText(page, 'Full name', 'Your Name'),
  },
  {
    name: 'certificate-invalid',
    path: '/certificate',
    ...ALL_PASSED,
    prepare: (page) => typeText(page, 'Full name', '12'),
  },
  { name: 'tools-locked', path: '/tools' },
  { name: 'tools-unlocked', path: '/tools', billing: 'yearly' },
  { name: 'upgrade', path: '/upgrade' },
  {
    name: 'upgrade-pending',
    path: '/upgrade',
    billing: 'pending',
    prepare: (page) => press(page, 'Subscribe yearly'),
  },
  { name: 'upgrade-lapsed-offline', path: '/upgrade', billing: 'expired' },
  { name: 'upgrade-subscribed', path: '/upgrade', billing: 'monthly' },
  { name: 'legal-terms', path: '/terms' },
  { name: 'legal-privacy', path: '/privacy' },
  { name: 'legal-credits', path: '/credits' },
  { name: 'not-found', path: '/lessons/unknown' },
]);
