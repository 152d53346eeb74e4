import {measureMedianMs} from '../../dev/benchmarks/measureMedianMs';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the median excludes the warm-up run and the preparation', async () => {
  const durations = [900, 30, 5, 100];

  const medianMs = await measureMedianMs(
    runIndex => jest.advanceTimersByTime(durations[runIndex]),
    {runCount: 3, prepareRun: () => jest.advanceTimersByTime(500)},
  );

  expect(medianMs).toBe(30);
});
