import fc from 'fast-check';
import {shiftDays} from '../../src/domain/dates';
import {
  calculateTrainingDueDate,
  sumTrainingMinutes,
} from '../../src/domain/training';

const TODAY = '2027-01-10';

const createTraining = (dayCount, hours) => ({
  date: shiftDays(TODAY, dayCount),
  hours,
});

test.each([
  [-365, 0],
  [-364, 60],
  [0, 60],
  [1, 0],
])('an hour at day %i counts %i minutes', (dayCount, expected) => {
  expect(sumTrainingMinutes([createTraining(dayCount, 1)], TODAY)).toBe(
    expected,
  );
});

test('0.6, 4.1 and 2.3 hours make 7', () => {
  const trainings = [0.6, 4.1, 2.3].map(hours => createTraining(-10, hours));

  expect(calculateTrainingDueDate(trainings, TODAY)).toBe('2027-12-30');
});

test('a worker who is short has no due date', () => {
  expect(calculateTrainingDueDate([createTraining(0, 6.9)], TODAY)).toBeNull();
});

test('a future training does not move the due date', () => {
  const trainings = [createTraining(-364, 7), createTraining(5, 7)];

  expect(calculateTrainingDueDate(trainings, TODAY)).toBe(TODAY);
});

test('the due date is the last day on which the sum is 7 hours', () => {
  const training = fc
    .tuple(fc.integer({min: -364, max: 0}), fc.integer({min: 18, max: 80}))
    .map(([dayCount, tenths]) => createTraining(dayCount, tenths / 10));

  fc.assert(
    fc.property(fc.array(training, {minLength: 4}), trainings => {
      const dueOn = calculateTrainingDueDate(trainings, TODAY);
      expect(sumTrainingMinutes(trainings, dueOn)).toBeGreaterThanOrEqual(420);
      expect(sumTrainingMinutes(trainings, shiftDays(dueOn, 1))).toBeLessThan(
        420,
      );
    }),
    {seed: 7},
  );
});
