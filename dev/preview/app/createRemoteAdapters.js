import {assertPortableStatement} from '../../support/assertPortableStatement';
import {createCameraView} from './createCameraView';
import {DatePicker} from './DatePicker';
import {chooseAndUploadFiles, downloadFile, getFileUrl} from './fileTransfer';
import {HtmlView} from './HtmlView';

function createProxies({configuration, callMethod}) {
  const proxies = {};
  for (const method of configuration.methods) {
    const [adapterName, functionName] = method.split('.');
    proxies[adapterName] ??= {};
    proxies[adapterName][functionName] = (...args) =>
      callMethod(method, args, args[0]?.onProgress);
  }
  return proxies;
}

function createRemoteDatabase(database) {
  return {
    async open(path) {
      const connectionId = await database.open(path);
      return {
        async execute(sql, parameters = []) {
          // JSON would turn an undefined or NaN parameter into a valid null.
          assertPortableStatement(sql, parameters);
          return database.execute(connectionId, sql, parameters);
        },
        close: () => database.close(connectionId),
      };
    },
  };
}

function createFileExchangeAdapters({documents, photoLibrary, share}) {
  return {
    photoLibrary: {
      async pickPhotos({limit}) {
        const paths = await chooseAndUploadFiles({
          accept: 'image/*',
          multiple: limit !== 1,
        });
        await photoLibrary.queuePhotos(paths.map(path => ({path})));
        return photoLibrary.pickPhotos({limit});
      },
    },

    documents: {
      async pickFile() {
        const [path] = await chooseAndUploadFiles({});
        if (path) {
          await documents.queueFile(path);
        }
        return documents.pickFile();
      },

      async saveFile(options) {
        const savedFile = await documents.saveFile(options);
        if (savedFile) {
          downloadFile(savedFile.path);
        }
        return savedFile !== null;
      },
    },

    share: {
      async shareFile(options) {
        const isShared = await share.shareFile(options);
        if (isShared) {
          downloadFile(options.path);
        }
        return isShared;
      },
    },
  };
}

/** The adapters of docs/adapters.md, forwarded to the server's fakes. */
export function createRemoteAdapters(client) {
  const {camera, ...proxies} = createProxies(client);
  const {documentsDirectory, cacheDirectory, languageTag} =
    client.configuration;

  return {
    ...proxies,
    ...createFileExchangeAdapters(proxies),
    database: createRemoteDatabase(proxies.database),
    fileSystem: {
      ...proxies.fileSystem,
      documentsDirectory,
      cacheDirectory,
      getFileUri: getFileUrl,
    },
    notifications: {
      ...proxies.notifications,
      subscribeToPress(listener) {
        client.pressListeners.add(listener);
        return () => {
          client.pressListeners.delete(listener);
        };
      },
    },
    clock: {
      getNow: () => new Date(Date.now() + client.configuration.clockOffsetMs),
    },
    locale: {getLanguageTag: () => languageTag},
    components: {CameraView: createCameraView(camera), DatePicker, HtmlView},
  };
}
