import type { Services } from '@/shared/platform/Services';

import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { bundledFonts } from './standIns/bundledFonts';
import { filePicker, share } from './standIns/fileSharing';
import { createPreviewUdp, keepAwake } from './standIns/bacnet';
import { fileStore } from './standIns/fileStore';
import { PdfView } from './standIns/PdfView';
import { photoPicker } from './standIns/photoPicker';
import { scanner } from './standIns/scanner';
import { signInBrowser } from './standIns/signInBrowser';
import { sqliteDriver } from './standIns/sqliteDriver';
import { keychain, keyValueStore } from './standIns/storage';
import {
  appLifecycle,
  backgroundFetch,
  crashReporter,
  networkMonitor,
  notifications,
} from './standIns/system';

export function createPreviewServices(serverUrl: string): Services {
  return {
    appLifecycle,
    backgroundFetch,
    bundledFonts,
    crashReporter,
    DatePicker: BrowserDatePicker,
    filePicker,
    fileStore,
    keepAwake,
    keychain,
    keyValueStore,
    networkMonitor,
    notifications,
    PdfView,
    photoPicker,
    scanner,
    serverUrl,
    share,
    signInBrowser,
    sqliteDriver,
    udp: createPreviewUdp(),
  };
}
