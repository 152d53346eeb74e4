import path from 'node:path';
import {startPreviewServer} from '../preview/server/startPreviewServer';
import {PROJECT_DIRECTORY} from '../support/paths';
import {runCommand} from '../support/runCommand';

const DEFAULT_PORT = 8090;

async function startPreview() {
  const {PORT, PREVIEW_DATA_DIRECTORY} = process.env;
  const server = await startPreviewServer({
    port: Number(PORT || DEFAULT_PORT),
    dataDirectory:
      PREVIEW_DATA_DIRECTORY || path.join(PROJECT_DIRECTORY, '.preview'),
    shouldRebuild: true,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(() => process.exit()));
  }
  if (!server.phone.hasData) {
    console.log('Creating the sample firm…');
    await server.phone.installData({data: 'sample'});
  }
  console.log(`Tankarte preview: ${server.url}`);
}

runCommand(startPreview);
