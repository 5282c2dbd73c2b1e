// Checks the native projects without Xcode or the Android SDK.
import {readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../package.json';
import {
  listProjectFiles,
  type Platform,
  PLATFORMS,
  PROJECT_ROOT,
  readProjectFile,
  reportCheck,
  runSubprocess,
} from './project';
import {findXcodeProjectErrors} from './xcodeProject';

interface CliConfig {
  dependencies: Record<
    string,
    {platforms: Record<Platform, object | null>} | undefined
  >;
}

/** Runs codegen and returns the text of the generated file whose path matches `filePattern`. */
function generateSpec(platform: Platform, filePattern: RegExp): string {
  const outputDirectory = path.join('build', 'codegen', platform);
  rmSync(path.join(PROJECT_ROOT, outputDirectory), {
    recursive: true,
    force: true,
  });
  runSubprocess(process.execPath, [
    require.resolve('react-native/scripts/generate-codegen-artifacts'),
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const [specPath] = listProjectFiles(outputDirectory, filePattern);
  if (!specPath) {
    throw new Error(
      `Codegen wrote no file matching ${filePattern} to ${outputDirectory}.`,
    );
  }
  return readProjectFile(specPath);
}

function findMissingMethods(
  implementationPath: string,
  declarations: string[],
): string[] {
  if (declarations.length === 0) {
    return ['the generated spec declares no methods'];
  }
  const implementation = readProjectFile(implementationPath).replace(
    /\s+/g,
    ' ',
  );
  return declarations
    .filter(declaration => !implementation.includes(declaration))
    .map(declaration => `${implementationPath} lacks "${declaration}"`);
}

function findAndroidModuleErrors(): string[] {
  const spec = generateSpec('android', /NativeStoreBillingSpec\.java$/);
  return findMissingMethods(
    'android/app/src/main/java/app/hindworth/billing/StoreBillingModule.kt',
    Array.from(
      spec.matchAll(/abstract \w+ (\w+)\(/g),
      match => `override fun ${match[1]}(`,
    ),
  );
}

function findIosModuleErrors(): string[] {
  const spec = generateSpec('ios', /HindworthSpecs\.h$/);
  const protocol =
    /@protocol NativeStoreBillingSpec.*?@end/s.exec(spec)?.[0] ?? '';
  return findMissingMethods(
    'ios/Hindworth/Billing/RCTNativeStoreBilling.mm',
    protocol.replace(/\s+/g, ' ').match(/- \([^;]+/g) ?? [],
  );
}

function isNativeLibrary(packageName: string): boolean {
  const fileNames = readdirSync(
    path.join(PROJECT_ROOT, 'node_modules', packageName),
  );
  return (
    packageName !== 'react-native' &&
    fileNames.some(name => name.endsWith('.podspec'))
  );
}

function findAutolinkingErrors(): string[] {
  const config: CliConfig = JSON.parse(
    runSubprocess('npx', ['react-native', 'config']),
  );
  const libraries = Object.keys(dependencies).filter(isNativeLibrary);
  return PLATFORMS.flatMap(platform =>
    libraries
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} is not linked on ${platform}`),
  );
}

function findFontErrors(): string[] {
  const infoPlist = readProjectFile('ios/Hindworth/Info.plist');
  return listProjectFiles('assets/fonts', /\.ttf$/)
    .map(filePath => path.basename(filePath))
    .filter(fileName => !infoPlist.includes(`<string>${fileName}</string>`))
    .map(fileName => `${fileName} is not in UIAppFonts`);
}

reportCheck('Android codegen', findAndroidModuleErrors());
reportCheck('iOS codegen', findIosModuleErrors());
reportCheck('autolinking', findAutolinkingErrors());
reportCheck(
  'Xcode project',
  findXcodeProjectErrors(
    readProjectFile('ios/Hindworth.xcodeproj/project.pbxproj'),
  ),
);
reportCheck('fonts', findFontErrors());
