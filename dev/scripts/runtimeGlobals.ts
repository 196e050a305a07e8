/** The globals that exist on a device, and the reviewed references to ones that do not. */
import globals from 'globals';

const ABSENT_ES_GLOBALS = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'];

export const PROVIDED_GLOBALS = new Set([
  // Hermes
  ...Object.keys(globals.es2021).filter(name => !ABSENT_ES_GLOBALS.includes(name)),
  ...['arguments', 'atob', 'btoa', 'HermesInternal', 'TextEncoder'],
  ...['Intl.Collator', 'Intl.DateTimeFormat', 'Intl.getCanonicalLocales', 'Intl.NumberFormat'],
  // React Native
  ...['AbortController', 'AbortSignal', 'Blob', 'Event', 'File', 'FileReader', 'FormData'],
  ...['fetch', 'Headers', 'Request', 'Response', 'URL', 'URLSearchParams', 'WebSocket'],
  ...['XMLHttpRequest', 'console', 'global', 'navigator', 'performance', 'self', 'window'],
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'queueMicrotask'],
  ...['setImmediate', 'clearImmediate', 'requestAnimationFrame', 'cancelAnimationFrame'],
  ...['requestIdleCallback', 'cancelIdleCallback', 'nativePerformanceNow', 'RN$Bridgeless'],
  // Metro
  ...['__d', '__r'],
  // react-native-get-random-values, which provides only crypto.getRandomValues.
  'crypto',
]);

/** React Native's own runtime, and Sentry's, which is built to detect its host's features. */
export const TRUSTED_PACKAGE_PATTERN = /^(react-native|react|scheduler|@sentry\/.+)$/;

/** Each was read in its package's source: it follows a feature check, unless a comment says more. */
export const REVIEWED_GLOBALS_BY_PACKAGE: Record<string, string[]> = {
  // TransformStream is for its stream classes, which the app does not use.
  '@exodus/bytes': ['SharedArrayBuffer', 'TextDecoder', 'TransformStream'],
  // regeneratorRuntime is for text shaping, which ReportFont does not use.
  '@pdf-lib/fontkit': ['Atomics', 'define', 'regeneratorRuntime', 'SharedArrayBuffer'],
  // For encoding a PNG. pdf-lib only decodes.
  '@pdf-lib/upng': ['UZIP'],
  // The package defines it.
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  'base-64': ['define'],
  buffer: ['SharedArrayBuffer'],
  'crypto-js': ['define'],
  // Buffer is for blob columns, which the schema does not have.
  'drizzle-orm': ['Buffer', 'TextDecoder'],
  entities: ['Buffer'],
  // Workers are for the asynchronous API, which the app does not call.
  fflate: ['postMessage', 'TextDecoder', 'Worker'],
  lodash: ['define'],
  // FileReaderSync is for parsing a File in a worker. The app parses strings.
  papaparse: ['define', 'FileReaderSync'],
  'react-hook-form': ['FileList', 'HTMLElement', 'HTMLFormElement'],
  'react-native-blob-util': ['define'],
  // jest is for its test helpers.
  'react-native-reanimated': ['jest', 'location'],
  tslib: ['define'],
  'whatwg-fetch': ['define'],
};
