import { defineScreens } from './defineScreens';

defineScreens([
  { name: 'learn-first-launch', path: '/learn' },
  { name: 'learn-in-progress', path: '/learn', scenario: 'courseInProgress' },
  { name: 'module', path: '/learn/milk-science', scenario: 'courseInProgress' },
  { name: 'lesson', path: '/lessons/coffee-plant' },
  { name: 'tools-locked', path: '/tools' },
  { name: 'upgrade', path: '/upgrade' },
]);
