import {STEPS} from './enums';

/** Returns the steps without a photo, in the fixed order. */
export function listMissingSteps(photos) {
  return STEPS.filter(step => !photos.some(photo => photo.step === step));
}

export function getStepNumber(step) {
  return STEPS.indexOf(step) + 1;
}

/** Returns the first step after `step` that has no photo, or null. */
export function findNextMissingStep(photos, step) {
  return (
    listMissingSteps(photos).find(
      missingStep => getStepNumber(missingStep) > getStepNumber(step),
    ) ?? null
  );
}

export function filterByStep(photos, step) {
  return photos.filter(photo => photo.step === step);
}

/** Returns the photo whose angle a shot of `step` should match, or undefined. */
export function findReferencePhoto(photos, step) {
  return step === 'after_cleaning'
    ? filterByStep(photos, 'before_cleaning')[0]
    : undefined;
}
