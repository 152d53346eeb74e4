import {useState} from 'react';
import {STEPS} from '../../../domain/enums';
import {findNextMissingStep, listMissingSteps} from '../../../domain/steps';
import {
  useCaptureStepPhotoMutation,
  useDeletePhotoMutation,
} from '../../../store/photosApi';
import {useShots} from '../useShots';

/**
 * Guides the camera through the missing steps. The first photo of a step advances
 * before it is saved; a further photo stays on its step.
 */
export function useGuidedSteps(job) {
  const {photos, pendingShots, failedShots} = useShots(job);
  const missingSteps = listMissingSteps(photos);
  const [captureStepPhoto] = useCaptureStepPhotoMutation();
  const [deletePhoto] = useDeletePhotoMutation();
  const [{step, lastShot, isUndone}, setState] = useState({
    step: missingSteps[0] ?? STEPS.at(-1),
  });
  // After an undo the step is missing, although its photo is still being deleted.
  const isStepMissing = isUndone || missingSteps.includes(step);
  const nextStep = findNextMissingStep(photos, step);
  const stepAfterShot = (isStepMissing && nextStep) || step;

  async function takeShot(capturePhoto) {
    const request = captureStepPhoto({jobId: job.id, step, capturePhoto});
    const shot = {
      step,
      request,
      isFirst: isStepMissing,
      isFinal: isStepMissing && !nextStep,
    };
    setState({step: stepAfterShot, lastShot: shot});
    const {error} = await request;
    setState(current => {
      if (current.lastShot !== shot) {
        return current;
      }
      return error ? {step} : {...current, lastShot: {...shot, isSaved: true}};
    });
  }

  async function undoShot() {
    setState({step: lastShot.step, isUndone: lastShot.isFirst});
    const {data: id} = await lastShot.request;
    if (id) {
      deletePhoto({owner: {type: 'step', id, jobId: job.id}});
    }
  }

  return {
    step,
    nextStep,
    stepAfterShot,
    photos,
    lastShot,
    isStepMissing,
    hasGaps: missingSteps.length > 0 || failedShots.length > 0,
    isFinished:
      Boolean(lastShot?.isFinal && lastShot.isSaved) &&
      pendingShots.length === 0,
    takeShot,
    undoShot,
    selectStep: selectedStep => setState({step: selectedStep}),
  };
}
