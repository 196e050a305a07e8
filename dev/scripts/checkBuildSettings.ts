import { randomUUID } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';

import { type Environment, runCommand } from './processes';

const OUTPUT_DIRECTORY = 'build/bundle/probe';
const SECRET = 'secret-of-the-build-machine';
/** New in each run, so that the first build runs Babel. */
const RUN_ID = randomUUID();
/** Each later build changes one setting, and finds the previous build in Metro's cache. */
const BUILD_SETTINGS = [
  { RINGOUT_SERVER_URL: 'https://first.example.com', RINGOUT_SENTRY_DSN: `first-${RUN_ID}` },
  { RINGOUT_SERVER_URL: 'https://second.example.com', RINGOUT_SENTRY_DSN: `first-${RUN_ID}` },
  { RINGOUT_SERVER_URL: 'https://second.example.com', RINGOUT_SENTRY_DSN: `second-${RUN_ID}` },
];

async function bundleProbe(environment: Environment): Promise<string> {
  const bundlePath = `${OUTPUT_DIRECTORY}/index.bundle`;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await runCommand(
    'npx react-native bundle --platform android --dev false --minify false ' +
      `--entry-file dev/scripts/environmentProbe.js --bundle-output ${bundlePath}`,
    environment,
  );
  return readFile(bundlePath, 'utf8');
}

/** Throws unless a release bundle holds its own build's settings, and no other environment variable. */
export async function checkBuildSettings(): Promise<void> {
  for (const settings of BUILD_SETTINGS) {
    const bundle = await bundleProbe({ ...settings, SENTRY_AUTH_TOKEN: SECRET });
    if (bundle.includes(SECRET)) {
      throw new Error('Babel inlined SENTRY_AUTH_TOKEN, which is not a build setting.');
    }
    for (const [name, value] of Object.entries(settings)) {
      if (!bundle.includes(value)) {
        throw new Error(
          `The bundle lacks ${name}=${value}. Check cacheVersion in metro.config.js.`,
        );
      }
    }
  }
}
