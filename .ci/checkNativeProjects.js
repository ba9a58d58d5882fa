// Generates the iOS and Android projects in a temporary directory, which needs no SDK, and checks their settings.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import plist from 'plist';
import { BRAND } from '../brand.js';
import { runExpo } from '../dev/backend/expo.js';
import { createTemporaryDirectory } from '../test/support/temporaryFiles.js';
import { CATALOGUES } from '../utils/domain/createI18n.js';

const CONFIG_SOURCES = ['app.config.js', 'assets', 'brand.js', 'package.json', 'plugins', 'utils/domain'];
const { AndroidConfig, IOSConfig } = configPlugins;

const projectDirectory = createTemporaryDirectory();
const resolvePath = (relativePath) => path.resolve(projectDirectory, relativePath);
const readText = (filePath) => readFileSync(resolvePath(filePath), 'utf8');

for (const source of CONFIG_SOURCES) cpSync(source, resolvePath(source), { recursive: true });
symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
await runExpo(['prebuild', '--no-install', projectDirectory], { CI: '1' });

const infoPlist = plist.parse(readText(IOSConfig.Paths.getInfoPlistPath(projectDirectory)));
const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
  resolvePath('android/app/src/main/AndroidManifest.xml'),
);
const listPermissions = (isRemoved) =>
  manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

test('iOS starts the app through a scene, which iOS 27 requires', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  const { contents } = IOSConfig.Paths.getAppDelegate(projectDirectory);
  assert.match(contents, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(contents, /UIWindow\(frame/);
});

test('the iOS app needs no entitlement', () => {
  const entitlementPaths = IOSConfig.Paths.getAllEntitlementsPaths(projectDirectory);
  assert.deepEqual(
    entitlementPaths.map((filePath) => plist.parse(readText(filePath))),
    [{}],
  );
});

test('iOS may run the background task', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['fetch', 'processing']);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test('iOS explains the permissions that the app uses, and names no others', () => {
  const descriptionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(descriptionKeys, [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of descriptionKeys) assert.ok(infoPlist[key].startsWith(BRAND.appName), key);
});

test('iOS has the permission prompts in every language', () => {
  const sourceDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const readStrings = (language) =>
    readText(`${sourceDirectory}/Supporting/${language}.lproj/InfoPlist.strings`);
  for (const language of Object.keys(CATALOGUES)) {
    // Expo does not escape the values, so a straight quote in a text would corrupt the file.
    assert.match(readStrings(language), /^(?:"?NS\w+UsageDescription"? = "[^"\\\n]+";\n?){4}$/);
  }
  assert.ok(readStrings('pl').includes(`${BRAND.appName} używa aparatu`));
});

test("both systems offer every language in the app's own settings", () => {
  const languages = Object.keys(CATALOGUES);
  assert.deepEqual(infoPlist.CFBundleLocalizations, languages);
  const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(attributes['android:localeConfig'], '@xml/locales_config');
  const localeConfig = readText('android/app/src/main/res/xml/locales_config.xml');
  assert.deepEqual(localeConfig.match(/(?<=android:name=")[^"]+/g), languages);
});

test('Android asks for the permissions that the app uses, and removes those that libraries add', () => {
  assert.deepEqual(listPermissions(false), [
    'INTERNET',
    'READ_CALENDAR',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.deepEqual(listPermissions(true), ['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
});

test("both systems open the app's links and refuse unencrypted traffic", () => {
  assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes(BRAND.linkScheme));
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest), [BRAND.linkScheme]);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(attributes['android:usesCleartextTraffic'], undefined);
});

test('Android keeps the activity when the text size, display size, language or theme changes', () => {
  const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  for (const change of ['fontScale', 'density', 'locale', 'layoutDirection', 'uiMode']) {
    assert.ok(attributes['android:configChanges'].split('|').includes(change), change);
  }
});

test("Android's storage may pass 6 MB and stays out of backups", () => {
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
  assert.equal(AndroidConfig.AllowBackup.getAllowBackupFromManifest(manifest), false);
});
