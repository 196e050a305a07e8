import type { BundledFonts } from './bundledFonts';
import type { ComponentType } from 'react';

import { createRequiredContext } from '@/shared/react/createRequiredContext';

import type { DatePicker } from './datePicker';
import type { FileStore } from './files';
import type { FilePicker, Share } from './fileSharing';
import type { KeepAwake } from './keepAwake';
import type { PdfViewProps } from './pdf';
import type { PhotoPicker } from './photoPicker';
import type { Scanner } from './scanner';
import type { SignInBrowser } from './signIn';
import type { SqliteDriver } from './sqlite';
import type { Keychain, KeyValueStore } from './storage';
import type {
  AppLifecycle,
  BackgroundFetch,
  CrashReporter,
  NetworkMonitor,
  Notifications,
} from './system';
import type { Udp } from './udp';

/** Every device capability. index.js hands in native adapters; the preview and tests hand in stand-ins. */
export interface Services {
  appLifecycle: AppLifecycle;
  backgroundFetch: BackgroundFetch;
  bundledFonts: BundledFonts;
  crashReporter: CrashReporter;
  DatePicker: DatePicker;
  filePicker: FilePicker;
  fileStore: FileStore;
  keepAwake: KeepAwake;
  keychain: Keychain;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  notifications: Notifications;
  PdfView: ComponentType<PdfViewProps>;
  photoPicker: PhotoPicker;
  scanner: Scanner;
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  share: Share;
  signInBrowser: SignInBrowser;
  sqliteDriver: SqliteDriver;
  udp: Udp;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
