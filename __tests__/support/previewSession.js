import {startPreviewSession} from '../../dev/preview/startPreviewSession';

/** Starts a preview and opens the app in Chromium. docs/development.md lists the options. */
export async function openPreview(options) {
  const session = await startPreviewSession();
  try {
    await session.installApp(options);
  } catch (error) {
    await session.close();
    throw error;
  }
  return session;
}
