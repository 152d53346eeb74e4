import {Platform} from 'react-native';

import {archive} from './archive';
import {createAppStoreBilling} from './billing/appStoreBilling';
import {createPlayBilling} from './billing/playBilling';
import {CameraView} from './components/CameraView';
import {DialogDatePicker} from './components/DialogDatePicker';
import {HtmlView} from './components/HtmlView';
import {InlineDatePicker} from './components/InlineDatePicker';
import {database} from './database';
import {documents} from './documents';
import {fileSystem} from './fileSystem';
import {imageProcessor} from './imageProcessor';
import {createNotifications} from './notifications';
import {createPdfAdapter} from './pdf';
import {permissions} from './permissions';
import {photoLibrary} from './photoLibrary';
import {share} from './share';

/** Implements docs/adapters.md on the phone. Call it once, at bundle load. */
export function createDeviceAdapters() {
  const isIos = Platform.OS === 'ios';
  return {
    database,
    fileSystem,
    archive,
    imageProcessor,
    photoLibrary,
    permissions,
    notifications: createNotifications(),
    pdf: createPdfAdapter(),
    share,
    documents,
    billing: isIos ? createAppStoreBilling() : createPlayBilling(),
    clock: {getNow: () => new Date()},
    locale: {
      getLanguageTag: () => Intl.DateTimeFormat().resolvedOptions().locale,
    },
    components: {
      CameraView,
      HtmlView,
      DatePicker: isIos ? InlineDatePicker : DialogDatePicker,
    },
  };
}
