import {LANGUAGE_TAGS} from '../controls';
import {REMOTE_METHODS} from './assertCallAllowed';
import {createCallHandler} from './createCallHandler';

/** Serves one page load as one app process, which kills the previous process. */
export async function serveAppProcess(socket, phone) {
  socket.on('error', () => socket.terminate());
  await phone.restartProcess();
  const {fileSystem, notifications} = phone.getAdapters();
  const handleCall = createCallHandler(phone);
  const sendMessage = message => socket.send(JSON.stringify(message));

  function sendConfiguration() {
    const {clockOffsetMs, language, theme} = phone.getControls();
    sendMessage({
      type: 'configuration',
      methods: REMOTE_METHODS,
      documentsDirectory: fileSystem.documentsDirectory,
      cacheDirectory: fileSystem.cacheDirectory,
      languageTag: LANGUAGE_TAGS[language],
      clockOffsetMs,
      theme,
    });
  }

  async function handleMessage(text) {
    const {id, method, args} = JSON.parse(text);
    try {
      const result = await handleCall(method, args, progress =>
        sendMessage({type: 'progress', id, progress}),
      );
      sendMessage({type: 'result', id, result});
    } catch ({message, code}) {
      sendMessage({type: 'error', id, message, code});
    }
  }

  socket.on('message', text => handleMessage(text).catch(() => socket.close()));
  notifications.subscribeToPress(data => sendMessage({type: 'press', data}));
  phone.events.on('change', sendConfiguration);
  phone.events.once('kill', () => {
    phone.events.off('change', sendConfiguration);
    socket.removeAllListeners('message');
    socket.close();
  });
  sendConfiguration();
}
