import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {LANGUAGES} from '../../src/i18n/languages';

const read = (file: string) => readFileSync(file, 'utf8');
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const manifest = (build: string) =>
  read(`android/app/src/${build}/AndroidManifest.xml`);
const infoPlist = read('ios/Offblocks/Info.plist');
const xcodeProject = read('ios/Offblocks.xcodeproj/project.pbxproj');

function plistStrings(key: string) {
  const array = infoPlist.split(`<key>${key}</key>`)[1]?.split('</array>')[0];
  return captures(array ?? '', /<string>(.+)</g);
}

const filesIn = (folder: string, ending: RegExp) =>
  readdirSync(folder).filter(name => ending.test(name));

describe('the native projects', () => {
  it("declare the app's languages", () => {
    const tags = LANGUAGES.map(tag => (tag === 'zh' ? 'zh-Hans' : tag));
    const locales = read('android/app/src/main/res/xml/locales_config.xml');
    expect(captures(locales, /name="(.+)"/g)).toEqual(tags);
    expect(plistStrings('CFBundleLocalizations')).toEqual(tags);
  });

  it("carry the package's version", () => {
    const {version} = JSON.parse(read('package.json'));
    expect([
      ...captures(read('android/app/build.gradle'), /versionName "(.+)"/g),
      ...captures(xcodeProject, /MARKETING_VERSION = (.+);/g),
    ]).toEqual([version, version, version]);
  });

  it('build every source, font and sound into the iOS app', () => {
    const fonts = filesIn('src/assets/fonts', /\.ttf$/);
    const built = captures(
      xcodeProject,
      /(\S+) in (?:Sources|Resources) \*\/,/g,
    );
    expect(built).toEqual(
      expect.arrayContaining([
        ...fonts,
        ...filesIn('src/assets/sounds', /\.wav$/),
        ...filesIn('ios/Offblocks', /\.swift$/),
        ...filesIn('ios/Offblocks/Audio', /\.mm$/),
      ]),
    );
    expect(plistStrings('UIAppFonts')).toEqual(expect.arrayContaining(fonts));
  });

  it('leave the Android release no permission that it or a library asks for', () => {
    const libraries = Object.keys(
      JSON.parse(read('package.json')).dependencies,
    );
    const manifests = libraries
      .map(name => `node_modules/${name}/android/src/main`)
      .filter(folder => existsSync(folder))
      .flatMap(folder =>
        filesIn(folder, /^AndroidManifest/).map(name =>
          read(`${folder}/${name}`),
        ),
      );
    const asked = captures(
      [manifest('main'), ...manifests].join(),
      /<uses-permission[^>]*name="([^"]+)"/g,
    );
    const removed = captures(
      manifest('release'),
      /name="(.+)" tools:node="remove"/g,
    );
    expect(removed).toEqual(
      expect.arrayContaining(['android.permission.INTERNET', ...asked]),
    );
  });
});
