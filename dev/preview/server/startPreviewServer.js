import {once} from 'node:events';
import express from 'express';
import {WebSocketServer} from 'ws';
import {createBundler} from './createBundler';
import {createRouter} from './createRouter';
import {createSimulatedPhone} from './createSimulatedPhone';
import {serveAppProcess} from './serveAppProcess';

const HOST = '127.0.0.1';

// The Host check stops DNS rebinding; the Origin check stops other sites' scripts and forms.
function isOwnOrigin({headers, method, socket}) {
  const isOwnHost = [HOST, 'localhost'].some(
    name => headers.host === `${name}:${socket.localPort}`,
  );
  const isPlainRead = method === 'GET' && !headers.upgrade && !headers.origin;
  return (
    isOwnHost && (isPlainRead || headers.origin === `http://${headers.host}`)
  );
}

function refuseOtherOrigins(request, response, next) {
  if (!isOwnOrigin(request)) {
    response.sendStatus(403);
    return;
  }
  response.set({
    'Cross-Origin-Resource-Policy': 'same-origin',
    'X-Frame-Options': 'SAMEORIGIN',
  });
  next();
}

/** A `port` of 0 takes a free one. */
export async function startPreviewServer({port, dataDirectory, shouldRebuild}) {
  const server = express().use(refuseOtherOrigins);
  const httpServer = server.listen(port, HOST);
  await once(httpServer, 'listening');

  const phone = createSimulatedPhone(dataDirectory);
  const bundlers = {
    app: createBundler({entryPoint: 'dev/preview/app/index.js', shouldRebuild}),
    frame: createBundler({
      entryPoint: 'dev/preview/frame/index.js',
      shouldRebuild,
    }),
  };
  server.use(createRouter({phone, bundlers}));
  const socketServer = new WebSocketServer({noServer: true, maxPayload: 0});
  httpServer.on('upgrade', (request, connection, head) => {
    if (!isOwnOrigin(request)) {
      connection.end('HTTP/1.1 403 Forbidden\r\n\r\n');
      return;
    }
    socketServer.handleUpgrade(request, connection, head, socket =>
      serveAppProcess(socket, phone),
    );
  });

  return {
    url: `http://${HOST}:${httpServer.address().port}`,
    phone,

    async close() {
      socketServer.clients.forEach(socket => socket.terminate());
      httpServer.close();
      httpServer.closeAllConnections();
      await phone.dispose();
      await Promise.all([bundlers.app.dispose(), bundlers.frame.dispose()]);
    },
  };
}
