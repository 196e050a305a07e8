/** npm run bundle: release bundles for Android and iOS, compiled to Hermes bytecode. */
import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { runCommand, runScript } from './processes';

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

async function bundlePlatform(platform: string): Promise<void> {
  const outputDirectory = `build/bundle/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  await mkdir(outputDirectory, { recursive: true });
  await runCommand(
    `npx react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map --assets-dest ${outputDirectory}`,
    { RINGOUT_SERVER_URL: process.env.RINGOUT_SERVER_URL ?? 'https://ringout.example.com' },
  );

  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, 'utf8'),
  );
  const devSources = sources.filter(source =>
    path.resolve(source).startsWith(path.resolve('dev') + path.sep),
  );
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds files from dev/:\n${devSources.join('\n')}`);
  }

  await runCommand(`${HERMESC} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`);
  const { size } = await stat(`${bundlePath}.hbc`);
  console.log(`${bundlePath}.hbc: ${(size / 1e6).toFixed(1)} MB from ${sources.length} modules`);
}

runScript(async () => {
  await bundlePlatform('android');
  await bundlePlatform('ios');
  return 0;
});
