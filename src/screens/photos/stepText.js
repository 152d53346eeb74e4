import {getStepNumber} from '../../domain/steps';

const CIRCLED_ONE_CODE_POINT = 0x2460;

/**
 * Returns the values that a translation of `step` can use. Japanese takes
 * `circledNumber`, because a step's name can itself begin with a digit.
 */
export function getStepValues(t, step) {
  const number = getStepNumber(step);
  return {
    number,
    circledNumber: String.fromCodePoint(CIRCLED_ONE_CODE_POINT + number - 1),
    step: t(`terms.step.${step}`),
  };
}
