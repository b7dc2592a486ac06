// Nothing compiles android/ or ios/ in a test, so this holds them to the JavaScript and the libraries.
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';
import {describe, expect, test} from 'vitest';
import {invitationPageRoute} from '../../models/referrals';
import {productPageRoute, storePageRoute} from '../../models/sharing';

const read = (file: string) => readFileSync(file, 'utf8');
const all = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(match => match[1]);
const setOf = (names: string[]) => new Set(names);
const filesIn = (folder: string, name: RegExp) =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(file => name.test(file))
    .map(file => `${folder}/${file}`);

const phoneCode = filesIn('src/device/phone', /\.tsx?$/)
  .map(read)
  .join('\n');
const fontFiles = all(read('src/utils/theme.ts'), /\d00: '([\w-]+)'/g).map(name => `${name}.ttf`);

describe('Android', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const gradle = read('android/app/build.gradle');

  test('declares each permission that the app asks for', () => {
    const asked = all(phoneCode, /\bANDROID\.([A-Z_]+)/g);
    expect(asked).toContain('CAMERA');
    expect(all(manifest, /permission\.([A-Z_]+)" \/>/g)).toEqual(expect.arrayContaining(asked));
  });

  test("claims the server's shared pages, and none of its others", () => {
    const shared = [productPageRoute, storePageRoute, invitationPageRoute];
    expect(all(manifest, /android:path\w*="(.+?)"/g)).toEqual(
      shared.map(({path}) => path.replace(':id', '')),
    );
    expect(all(manifest, /android:scheme="(.+?)"/g)).toEqual(['tanxuong', 'https']);
  });

  test('a release has its own key, and plain HTTP is left to the build type', () => {
    expect(all(gradle, /release \{\s+signingConfig (\S+)/g)).toEqual(['signingConfigs.release']);
    expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
  });

  test('no library uses JCenter, which Gradle 9 dropped, or has no namespace', () => {
    const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
      .map(name => `node_modules/${name}/android`)
      .filter(folder => existsSync(`${folder}/build.gradle`));
    const unfit = libraries.filter(folder => {
      const script = read(`${folder}/build.gradle`);
      const named =
        script.includes('namespace') ||
        read(`${folder}/src/main/AndroidManifest.xml`).includes('package=');
      return !named || /^\s*jcenter\(/m.test(script);
    });
    expect(libraries.length).toBeGreaterThan(10);
    expect(unfit).toEqual([]);
  });
});

describe('iOS', () => {
  const info = plist.parse(read('ios/TanXuong/Info.plist'));
  const project = read('ios/TanXuong.xcodeproj/project.pbxproj');
  const textsIn = (language: string) =>
    Object.fromEntries(
      [
        ...read(`ios/TanXuong/${language}.lproj/InfoPlist.strings`).matchAll(
          /^"(\w+)" = "(.+)";$/gm,
        ),
      ].map(([, key, text]) => [key, text]),
    );

  test('each permission that the app asks for has its handler and its explanation', () => {
    const handlers = all(read('ios/Podfile').match(/^setup_permissions.*/m)![0], /'(\w+)'/g);
    const asked = all(phoneCode, /\bIOS\.([A-Z_]+)/g).map(name => name.replaceAll('_', ''));
    expect(setOf(handlers.map(name => name.toUpperCase()))).toEqual(setOf(asked));
    handlers.forEach(name => expect(info).toHaveProperty(`NS${name}UsageDescription`));
  });

  test('explanations are in both languages', () => {
    const explanations = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
    expect(textsIn('vi')).toEqual(Object.fromEntries(explanations));
    expect(Object.keys(textsIn('en')).sort()).toEqual(Object.keys(textsIn('vi')).sort());
  });

  test("the theme's fonts and the icons' are listed", () => {
    expect(info.UIAppFonts).toEqual([...fontFiles, 'MaterialDesignIcons.ttf']);
    expect(readdirSync('src/assets/fonts')).toEqual(expect.arrayContaining(fontFiles));
  });

  test('the project builds every source file, font and the privacy manifest', () => {
    const own = readdirSync('ios/TanXuong').filter(file => /\.(swift|m|xcprivacy)$/.test(file));
    expect(all(project, /^\t{4}\w{24} \/\* (\S+) in (?:Sources|Resources)/gm)).toEqual(
      expect.arrayContaining([...own, ...fontFiles]),
    );
    expect(setOf(all(project, /\b([\dA-F]{24})\b/g))).toEqual(
      setOf(all(project, /^\t\t([\dA-F]{24})\b.* = \{/gm)),
    );
  });

  test('a release makes no exception for plain HTTP, and tracks nobody', () => {
    expect(info.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: false});
    expect(plist.parse(read('ios/TanXuong/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
  });

  test('a release stops if it would claim the links of another host than it calls', () => {
    const build = (TANXUONG_LINK_HOST: string) => () =>
      execFileSync('ios/network-settings.sh', {
        env: {
          ...{CONFIGURATION: 'Release', SRCROOT: 'ios', NODE_BINARY: process.execPath},
          ...{TANXUONG_SERVER_URL: 'https://market.test:8443', TANXUONG_LINK_HOST},
        },
      });
    expect(build('market.test')).not.toThrow();
    expect(build('old.test')).toThrow();
  });
});

test.each(['http://market.test', 'market.test', 'https://market.test/'])(
  'no build takes %s as its server',
  TANXUONG_SERVER_URL => {
    const options = {env: {TANXUONG_SERVER_URL}, stdio: 'pipe'} as const;
    expect(() => execFileSync(process.execPath, ['serverAddress.cjs'], options)).toThrow(
      'must be an https address',
    );
  },
);
