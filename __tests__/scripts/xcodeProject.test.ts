import {readProjectFile} from '../../scripts/project';
import {findXcodeProjectErrors} from '../../scripts/xcodeProject';

const pbxproj = readProjectFile('ios/Hindworth.xcodeproj/project.pbxproj');

test('reports a reference to an undefined object', () => {
  const modified = pbxproj.replace(
    /rootObject = \w+/,
    `rootObject = ${'A'.repeat(24)}`,
  );

  expect(findXcodeProjectErrors(modified)).toEqual([
    `object ${'A'.repeat(24)} is referenced but not defined`,
  ]);
});

test('reports a reference to a missing file', () => {
  const modified = pbxproj.replace(
    'Hindworth/AppDelegate.swift',
    'Hindworth/Missing.swift',
  );

  expect(findXcodeProjectErrors(modified)).toEqual([
    'Hindworth/Missing.swift does not exist',
  ]);
});

test('reports a source file that is not compiled', () => {
  const modified = pbxproj.replace(
    /.*AppDelegate\.swift in Sources \*\/,\n/,
    '',
  );

  expect(findXcodeProjectErrors(modified)).toEqual([
    'ios/Hindworth/AppDelegate.swift is not in the Sources phase',
  ]);
});
