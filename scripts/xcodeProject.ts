import {existsSync} from 'node:fs';
import path from 'node:path';
import {listProjectFiles, PROJECT_ROOT} from './project';

function listCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

function findUndefinedObjects(pbxproj: string): string[] {
  const definedIds = listCaptures(pbxproj, /^\t\t([0-9A-F]{24})\b.* = \{/gm);
  const referencedIds = new Set(listCaptures(pbxproj, /\b([0-9A-F]{24})\b/g));
  return [...referencedIds]
    .filter(id => !definedIds.includes(id))
    .map(id => `object ${id} is referenced but not defined`);
}

function findMissingFiles(pbxproj: string): string[] {
  return (
    listCaptures(
      pbxproj,
      /PBXFileReference;.* path = "?([^";]+)"?; sourceTree = "<group>"/g,
    )
      // `pod install` creates these files.
      .filter(filePath => !filePath.startsWith('Target Support Files/'))
      .filter(filePath => !existsSync(path.join(PROJECT_ROOT, 'ios', filePath)))
      .map(filePath => `${filePath} does not exist`)
  );
}

function findFilesOutsidePhase(
  pbxproj: string,
  phase: 'Sources' | 'Resources',
  filePaths: string[],
): string[] {
  return filePaths
    .filter(
      filePath =>
        !pbxproj.includes(`/* ${path.basename(filePath)} in ${phase} */,`),
    )
    .map(filePath => `${filePath} is not in the ${phase} phase`);
}

/** Compares the text of project.pbxproj with the files on disk. */
export function findXcodeProjectErrors(pbxproj: string): string[] {
  const sources = listProjectFiles('ios/Hindworth', /\.(swift|mm?)$/);
  const resources = [
    ...listProjectFiles(
      'ios/Hindworth',
      /\.(storyboard|strings|xcassets|xcprivacy)$/,
    ),
    ...listProjectFiles('assets/fonts', /\.ttf$/),
    'release.json',
  ];
  return [
    ...findUndefinedObjects(pbxproj),
    ...findMissingFiles(pbxproj),
    ...findFilesOutsidePhase(pbxproj, 'Sources', sources),
    ...findFilesOutsidePhase(pbxproj, 'Resources', resources),
  ];
}
