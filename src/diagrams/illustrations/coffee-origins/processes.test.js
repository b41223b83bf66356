import { getSeedState, PROCESSES } from './processes';

const getStages = (processId) => PROCESSES.find(({ value }) => value === processId).stages;

test.each([
  ['washed', { fruit: 0, mucilage: 0, parchment: 1 }],
  ['honey', { fruit: 0, mucilage: 1, parchment: 1 }],
  ['natural', { fruit: 1, mucilage: 1, parchment: 1 }],
])('starts drying %s coffee with the layers %o', (processId, expectedLayers) => {
  const stages = getStages(processId);
  const dryingStage = stages.find(({ id }) => id === 'dry');

  expect(getSeedState(stages, dryingStage.start)).toMatchObject(expectedLayers);
});

test.each(['washed', 'honey', 'natural'])('ends %s coffee as a dry, bare seed', (processId) => {
  expect(getSeedState(getStages(processId), 1)).toEqual({
    fruit: 0,
    mucilage: 0,
    parchment: 0,
    dryness: 1,
  });
});
