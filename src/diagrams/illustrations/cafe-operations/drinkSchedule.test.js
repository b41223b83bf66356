import { createSchedule } from './drinkSchedule';

test('takes 40 seconds when steaming overlaps the shot', () => {
  expect(createSchedule(0).totalSeconds).toBe(40);
});

test('leaves the milk waiting when steaming ends before the shot starts', () => {
  expect(createSchedule(-25)).toMatchObject({ milkWaitSeconds: 30, totalSeconds: 65 });
});

test('leaves the shot waiting when steaming starts after the shot ends', () => {
  expect(createSchedule(30)).toMatchObject({ shotWaitSeconds: 25, totalSeconds: 65 });
});
