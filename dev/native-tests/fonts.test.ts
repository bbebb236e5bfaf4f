import { readFileSync } from 'node:fs';
import plist, { type PlistObject } from 'plist';
import { fontFamilies } from '../../src/theme/typography';
import { matchInOrder, readCode, readText, resolvePath } from './projectFiles';
import { readXcodeProject } from './readXcodeProject';

const familyNames = Object.values(fontFamilies);
const { UIAppFonts } = plist.parse(
  readText('ios/Waypost/Info.plist'),
) as PlistObject;
const { resourcePaths } = readXcodeProject();

const getFontPath = (name: string) =>
  resolvePath(`src/assets/fonts/${name}.ttf`);

test('lists the fonts of the theme and the icon font in UIAppFonts', () => {
  expect(new Set(UIAppFonts as string[])).toEqual(
    new Set([...familyNames, 'MaterialDesignIcons'].map(name => `${name}.ttf`)),
  );
});

test.each(familyNames)('copies %s into the iOS app', name => {
  expect(resourcePaths).toContain(getFontPath(name));
});

test('leaves the icon font to its pod, since a second copy fails the build', () => {
  expect(resourcePaths.join()).not.toContain('MaterialDesignIcons');
});

test.each(familyNames)('finds the name %s inside its font file', name => {
  // A TrueType name table stores its strings as UTF-16BE.
  const encodedName = Buffer.from(name, 'utf16le').swap16();
  expect(readFileSync(getFontPath(name)).includes(encodedName)).toBe(true);
});

test('copies the font directory into the Android assets', () => {
  expect(readCode('android/app/fonts.gradle')).toMatch(
    matchInOrder(
      'from "../../src/assets/fonts"',
      'into new File(fontAssetsDirectory, "fonts")',
      'assets.srcDir(fontAssetsDirectory)',
      'preBuild.dependsOn(copyTextFonts)',
    ),
  );
});
