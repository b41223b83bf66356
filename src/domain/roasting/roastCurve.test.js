import fc from 'fast-check';

import { getProbeTemperatureC, getRateOfRise, getRoastEvents } from './roastCurve';

const airTemperatureArbitrary = fc.integer({ min: 226, max: 290 });

function assertForEveryAirTemperature(assertion) {
  fc.assert(fc.property(airTemperatureArbitrary, assertion));
}

test('starts at the charge temperature', () => {
  assertForEveryAirTemperature((airTemperatureC) => {
    expect(getProbeTemperatureC(0, airTemperatureC)).toBeCloseTo(200);
  });
});

test('has its minimum at the turning point', () => {
  assertForEveryAirTemperature((airTemperatureC) => {
    const { turningPointMin } = getRoastEvents(airTemperatureC);
    const [beforeC, minimumC, afterC] = [-0.05, 0, 0.05].map((offsetMin) =>
      getProbeTemperatureC(turningPointMin + offsetMin, airTemperatureC)
    );

    expect(minimumC).toBeLessThan(Math.min(beforeC, afterC));
  });
});

test('reads 200 °C at first crack', () => {
  assertForEveryAirTemperature((airTemperatureC) => {
    const { firstCrackMin } = getRoastEvents(airTemperatureC);

    expect(getProbeTemperatureC(firstCrackMin, airTemperatureC)).toBeCloseTo(200, 0);
  });
});

test('drops earlier in hotter air', () => {
  assertForEveryAirTemperature((airTemperatureC) => {
    expect(getRoastEvents(airTemperatureC + 1).dropMin).toBeLessThan(
      getRoastEvents(airTemperatureC).dropMin
    );
  });
});

test('spends 21% of a 12-minute roast in development', () => {
  expect(getRoastEvents(240)).toMatchObject({
    dropMin: expect.closeTo(12, 1),
    developmentPercent: expect.closeTo(21, 0),
  });
});

test('rises about 10 °C a minute at first crack in 250 °C air', () => {
  expect(getRateOfRise(8.5, 250)).toBeCloseTo(10, 0);
});
