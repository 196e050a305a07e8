import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { appLifecycle } from '@/shared/platform/native/appLifecycle';
import { backgroundFetch } from '@/shared/platform/native/backgroundFetch';
import { createBundledFonts } from '@/shared/platform/native/bundledFonts';
import { createCrashReporter } from '@/shared/platform/native/crashReporter';
import { filePicker } from '@/shared/platform/native/filePicker';
import { fileStore } from '@/shared/platform/native/fileStore';
import { keepAwake } from '@/shared/platform/native/keepAwake';
import { keychain } from '@/shared/platform/native/keychain';
import { NativeDatePicker } from '@/shared/platform/native/NativeDatePicker';
import { createNetworkMonitor } from '@/shared/platform/native/networkMonitor';
import { createNotifications } from '@/shared/platform/native/notifications';
import { PdfView } from '@/shared/platform/native/PdfView';
import { photoPicker } from '@/shared/platform/native/photoPicker';
import { createScanner } from '@/shared/platform/native/scanner';
import { signInBrowser } from '@/shared/platform/native/signInBrowser';
import { share } from '@/shared/platform/native/share';
import { sqliteDriver } from '@/shared/platform/native/sqliteDriver';
import { createUdp } from '@/shared/platform/native/udp';
import type { Services } from '@/shared/platform/Services';

import { getBuildSettings } from './buildSettings';

export function createNativeServices(): Services {
  const { serverUrl, sentryDsn } = getBuildSettings();
  return {
    appLifecycle,
    backgroundFetch,
    bundledFonts: createBundledFonts(Platform.OS),
    crashReporter: createCrashReporter(sentryDsn),
    DatePicker: NativeDatePicker,
    filePicker,
    fileStore,
    keepAwake,
    keychain,
    keyValueStore: AsyncStorage,
    networkMonitor: createNetworkMonitor(),
    notifications: createNotifications(Platform.OS),
    PdfView,
    photoPicker,
    scanner: createScanner(),
    serverUrl,
    signInBrowser,
    share,
    sqliteDriver,
    udp: createUdp(),
  };
}
