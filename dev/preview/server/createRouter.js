import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import express from 'express';
import {renderTankPicture} from '../../pictures/renderTankPicture';
import {assertPathInside, PROJECT_DIRECTORY} from '../../support/paths';

// The default data directory and the picture cache have names that start with a dot.
const FILE_OPTIONS = {dotfiles: 'allow'};

function serveDirectory(relativePath) {
  return express.static(path.join(PROJECT_DIRECTORY, relativePath));
}

function createControlRouter(phone) {
  const router = express.Router().use(express.json());

  async function sendState(request, response) {
    const {notifications} = phone.getAdapters();
    response.json({
      controls: phone.getControls(),
      pendingNotifications: await notifications.listNotifications(),
      deliveredNotifications: notifications.deliveredNotifications,
    });
  }

  function addAction(route, performAction) {
    router.post(route, async (request, response) => {
      await performAction(request.body);
      await sendState(request, response);
    });
  }

  addAction('/controls', phone.setControls);
  addAction('/install', ({data}) => phone.installData({data}));
  addAction('/press', ({id}) =>
    phone.getAdapters().notifications.pressNotification(id),
  );
  return router.get('/state', sendState);
}

export function createRouter({phone, bundlers}) {
  const router = express.Router();
  router.use(serveDirectory('dev/preview/public'));
  router.use('/fonts', serveDirectory('src/assets/fonts'));
  router.use('/api', createControlRouter(phone));

  for (const [name, bundler] of Object.entries(bundlers)) {
    router.get(`/bundles/${name}.js`, async (request, response) => {
      response.type('js').end(await bundler.getScript());
    });
  }

  router.get('/pictures/:subject', async (request, response) => {
    const picturePath = await renderTankPicture(request.params.subject);
    response.sendFile(picturePath, FILE_OPTIONS);
  });

  router.get('/file', (request, response) => {
    assertPathInside(phone.directory, request.query.path);
    response.set('Content-Security-Policy', 'sandbox');
    response.sendFile(request.query.path, FILE_OPTIONS);
  });

  router.post('/uploads', async (request, response) => {
    fs.mkdirSync(phone.uploadsDirectory, {recursive: true});
    const directory = fs.mkdtempSync(phone.uploadsDirectory + path.sep);
    const filePath = path.join(directory, request.query.name);
    assertPathInside(directory, filePath);
    await pipeline(request, fs.createWriteStream(filePath));
    response.json({path: filePath});
  });

  router.get('/favicon.ico', (request, response) => response.sendStatus(204));

  return router.use((error, request, response, next) =>
    response.headersSent
      ? next(error)
      : response
          .status(error.status ?? 400)
          .type('text')
          .send(error.message),
  );
}
