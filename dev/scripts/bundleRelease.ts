/** npm run bundle: release bundles for Android and iOS, compiled to Hermes bytecode. */
import { mkdir, readFile, stat } from 'node:fs/promises';
import { SourceMap, type SourceMapPayload } from 'node:module';
import path from 'node:path';

import { checkBuildSettings } from './checkBuildSettings';
import { findMissingGlobals } from './findMissingGlobals';
import { runCommand, runScript } from './processes';

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function requireNoDevSources(bundlePath: string, { sources }: SourceMapPayload): void {
  const devSources = sources.filter(source =>
    path.resolve(source).startsWith(path.resolve('dev') + path.sep),
  );
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} holds files from dev/:\n${devSources.join('\n')}`);
  }
}

async function requireProvidedGlobals(
  bundlePath: string,
  payload: SourceMapPayload,
): Promise<void> {
  const sourceMap = new SourceMap(payload);
  const findings = findMissingGlobals(
    await readFile(bundlePath, 'utf8'),
    (lineIndex, columnIndex) => {
      const entry = sourceMap.findEntry(lineIndex, columnIndex);
      return 'originalSource' in entry ? entry.originalSource : bundlePath;
    },
  );
  if (findings.length > 0) {
    throw new Error(
      `${bundlePath} uses globals that devices lack. Replace each use, or review it and add it ` +
        `to dev/scripts/runtimeGlobals.ts:\n${findings.join('\n')}`,
    );
  }
}

async function bundlePlatform(platform: string): Promise<void> {
  const outputDirectory = `build/bundle/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  await mkdir(outputDirectory, { recursive: true });
  await runCommand(
    `npx react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map --assets-dest ${outputDirectory}`,
    { RINGOUT_SERVER_URL: process.env.RINGOUT_SERVER_URL ?? 'https://ringout.example.com' },
  );

  const sourceMap: SourceMapPayload = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  requireNoDevSources(bundlePath, sourceMap);
  await requireProvidedGlobals(bundlePath, sourceMap);

  await runCommand(`${HERMESC} -O -w -emit-binary -out ${bundlePath}.hbc ${bundlePath}`);
  const { size } = await stat(`${bundlePath}.hbc`);
  console.log(
    `${bundlePath}.hbc: ${(size / 1e6).toFixed(1)} MB from ${sourceMap.sources.length} modules`,
  );
}

runScript(async () => {
  await checkBuildSettings();
  await bundlePlatform('android');
  await bundlePlatform('ios');
  return 0;
});
