import {
  getAxisTicks,
  getBarFrame,
  getBarIndex,
  listGapFrames,
} from '../../../src/components/charts/chartGeometry';

const PLOT = { width: 240, height: 100 };

it.each([
  [[null, 0], 2],
  [[3], 4],
  [[4.3, 9, null], 10],
  [[10], 10],
  [[11], 12],
  [[1400], 1600],
])('ends the value axis of %j at %i', (values, expectedMax) => {
  expect(getAxisTicks(values)).toEqual([expectedMax, expectedMax / 2, 0]);
});

it.each([
  [-20, 0],
  [125, 12],
  [400, 23],
])('maps a touch at x = %i to bar %i of 24', (x, expectedIndex) => {
  expect(getBarIndex(x, 24, PLOT.width)).toBe(expectedIndex);
});

it('draws a bar upwards from the baseline', () => {
  expect(getBarFrame(0, 24, 0.25, PLOT)).toMatchObject({ y: 75, height: 25 });
});

it('keeps a value of zero visible', () => {
  expect(getBarFrame(0, 24, 0, PLOT).height).toBeGreaterThan(0);
});

it('joins adjacent missing values into one gap', () => {
  const frames = listGapFrames([null, null, 0, null], { width: 400, height: 100 });

  expect(frames).toMatchObject([
    { x: 38, width: 124 },
    { x: 338, width: 24 },
  ]);
});
