import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {
  type Platform,
  PLATFORMS,
  PROJECT_ROOT,
  readProjectFile,
  reportCheck,
  runSubprocess,
} from './project';

const HERMES_COMPILER = path.join(
  path.dirname(require.resolve('hermes-compiler')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

interface IndexSourceMap {
  sections: {map: {sources: string[]}}[];
}

function findDevModules(sourceMapPath: string): string[] {
  const {sections}: IndexSourceMap = JSON.parse(readProjectFile(sourceMapPath));
  return sections
    .flatMap(({map}) => map.sources)
    .map(source => path.relative(PROJECT_ROOT, source))
    .filter(source => source.startsWith(`dev${path.sep}`));
}

function buildBundle(platform: Platform): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  const sourceMapPath = `${bundlePath}.map`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  // Xcode and Gradle pass the same options: Hermes compiles unminified source.
  runSubprocess('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runSubprocess(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  reportCheck(
    `${bytecodePath} (${megabytes} MB)`,
    findDevModules(sourceMapPath).map(
      source => `the release bundle contains ${source}`,
    ),
  );
}

process.chdir(PROJECT_ROOT);
PLATFORMS.forEach(buildBundle);
