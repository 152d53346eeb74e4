import {fireEvent, screen} from '@testing-library/react-native';
import {openServices} from './device';
import {createDraftJob} from './records';
import {pressControl, renderApp} from './renderApp';

/**
 * Launches the app with one open job that has a photo for each of `steps`.
 * `prepareJob(services, adapters, jobId)` runs before the launch.
 */
export async function renderPhotoJob({steps = [], prepareJob} = {}) {
  const app = await renderApp({
    async seed(services, adapters) {
      const {jobId} = await createDraftJob(services);
      for (const step of steps) {
        const capturePhoto = () =>
          adapters.camera.capturePhoto({subject: step});
        await services.stepPhotos.captureStepPhoto({jobId, step, capturePhoto});
      }
      await prepareJob?.(services, adapters, jobId);
      return {jobId};
    },
  });
  return {...app, jobId: app.seeded.jobId};
}

export async function readStoredJob({device, jobId}) {
  const {services} = await openServices(device);
  return services.jobs.getJob(jobId);
}

export async function openJobSegment(segment) {
  await pressControl('Jobs', 'tab');
  await pressControl(/^Aoba Heights, Receiving tank/);
  await pressControl(segment, 'tab');
}

export function openGuidedCamera() {
  return pressControl('Take the next photo');
}

/** Presses the shutter `count` times without waiting in between. */
export async function pressShutter(count = 1) {
  const shutter = await screen.findByRole('button', {
    name: 'Take photo',
    disabled: false,
  });
  for (let index = 0; index < count; index++) {
    fireEvent.press(shutter);
  }
}

export function findButton(name) {
  return screen.findByRole('button', {name});
}

/** Holds every call of `adapter[methodName]` until the returned function is called. */
export function holdCalls(adapter, methodName) {
  const callMethod = adapter[methodName];
  let releaseCalls;
  const gate = new Promise(resolve => {
    releaseCalls = resolve;
  });
  jest.spyOn(adapter, methodName).mockImplementation(async (...args) => {
    await gate;
    return callMethod(...args);
  });
  return releaseCalls;
}
