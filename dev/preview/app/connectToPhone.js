import {Appearance} from 'react-native';

/** Opens this page's app process on the server and resolves its remote-call client. */
export function connectToPhone() {
  const socket = new WebSocket(`ws://${location.host}`);
  const pendingCalls = new Map();
  const {dataset} = document.documentElement;
  let lastCallId = 0;

  function takePendingCall(id) {
    const call = pendingCalls.get(id);
    pendingCalls.delete(id);
    dataset.pendingCallCount = pendingCalls.size;
    return call;
  }

  const client = {
    configuration: null,
    pressListeners: new Set(),

    callMethod(method, args, onProgress) {
      return new Promise((resolve, reject) => {
        lastCallId += 1;
        pendingCalls.set(lastCallId, {resolve, reject, onProgress});
        dataset.pendingCallCount = pendingCalls.size;
        // A killed process makes no more calls and receives no more replies.
        if (socket.readyState === WebSocket.OPEN) {
          socket.send(JSON.stringify({id: lastCallId, method, args}));
        }
      });
    },
  };

  return new Promise(resolve => {
    const handlers = {
      configuration(configuration) {
        client.configuration = configuration;
        Appearance.setColorScheme(configuration.theme);
        resolve(client);
      },
      progress: ({id, progress}) =>
        pendingCalls.get(id)?.onProgress?.(progress),
      result: ({id, result}) => takePendingCall(id).resolve(result),
      error: ({id, message, code}) =>
        takePendingCall(id).reject(Object.assign(new Error(message), {code})),
      press: ({data}) => client.pressListeners.forEach(notify => notify(data)),
    };
    socket.onmessage = event => {
      const message = JSON.parse(event.data);
      handlers[message.type](message);
    };
    socket.onclose = () => document.body.classList.add('disconnected');
  });
}
