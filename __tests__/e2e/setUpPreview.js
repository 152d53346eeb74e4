import {startPreviewSession} from '../../dev/preview/startPreviewSession';

// A flow of a hundred taps takes minutes on a loaded machine.
const FLOW_TIMEOUT_MS = 600000;

/** Returns a session that the tests of one file share. Each test calls its `installApp`. */
export function setUpPreview() {
  const session = {};
  jest.setTimeout(FLOW_TIMEOUT_MS);
  beforeAll(async () => Object.assign(session, await startPreviewSession()));
  afterAll(() => session.close());
  return session;
}
