// Generates both native projects in a scratch copy, and checks the files. Nothing is compiled.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { after, before, test } = require('node:test');
const { getPngInfo } = require('@expo/image-utils');
const { AndroidConfig } = require('expo/config-plugins');
const plist = require('plist');

const APP = path.resolve(__dirname, '..');
const INPUTS = ['app.config.js', 'package.json', 'index.js', 'assets', 'locales'];
const IOS = 'ios/MountainRide';
const ANDROID = 'android/app/src/main';

const scratch = fs.mkdtempSync(path.join(tmpdir(), 'native-'));
const inScratch = (file) => path.join(scratch, file);
const read = (file) => fs.readFileSync(inScratch(file), 'utf8');
const infoPlist = () => plist.parse(read(`${IOS}/Info.plist`));
const readManifest = async () =>
  (
    await AndroidConfig.Manifest.readAndroidManifestAsync(
      inScratch(`${ANDROID}/AndroidManifest.xml`),
    )
  ).manifest;

/** The share of a picture's pixels that are a strong blue, white, or clear. */
async function coloursOf(file) {
  const { data } = await getPngInfo(inScratch(file));
  const share = (matches) => {
    let count = 0;
    for (let at = 0; at < data.length; at += 4) count += matches(data.subarray(at, at + 4));
    return count / (data.length / 4);
  };
  return {
    blue: share(([red, , blue, alpha]) => alpha > 0 && blue - red > 60),
    white: share(([red, green, blue, alpha]) => alpha > 0 && Math.min(red, green, blue) > 240),
    clear: share(([, , , alpha]) => alpha === 0),
  };
}

async function assertWhitePeaks(file) {
  const { blue, white, clear } = await coloursOf(file);
  assert.ok(white > 0.02 && blue === 0 && clear > 0.6, `${file} is not our mark on a clear ground`);
}

before(() => {
  for (const input of INPUTS)
    fs.cpSync(path.join(APP, input), inScratch(input), { recursive: true });
  fs.symlinkSync(path.join(APP, 'node_modules'), inScratch('node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: scratch,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});
after(() => fs.rmSync(scratch, { recursive: true }));

test('iOS runs in the background for location, and for nothing else', () => {
  assert.deepEqual(infoPlist().UIBackgroundModes, ['location']);
});

test('iOS explains location, motion and the local network, in English and in French', () => {
  const info = infoPlist();
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.sort(), [
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  assert.deepEqual(info.CFBundleLocalizations, ['en', 'fr']);
  for (const key of asked) {
    const [en, fr] = ['en', 'fr'].map(
      (language) =>
        read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`).match(
          new RegExp(`${key}"? = "(.+)";`),
        )?.[1],
    );
    assert.equal(en, info[key]);
    assert.ok(fr && fr !== en, `${key} has no French text`);
  }
});

test('iOS may receive notifications, and speaks plain HTTP on the local network alone', () => {
  const entitlements = plist.parse(read(`${IOS}/MountainRide.entitlements`));
  assert.ok(entitlements['aps-environment']);
  assert.ok(entitlements['com.apple.developer.usernotifications.time-sensitive']);
  assert.deepEqual(infoPlist().NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('iOS has our icon and splash', async () => {
  const images = `${IOS}/Images.xcassets`;
  const icon = await coloursOf(`${images}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`);
  assert.ok(icon.blue > 0.6 && icon.white > 0.05 && icon.clear === 0);
  await assertWhitePeaks(`${images}/SplashScreenLogo.imageset/image@2x.png`);
  assert.match(read(`${IOS}/SplashScreen.storyboard`), /image="SplashScreenLogo"/);
});

test('Android asks for what a driver needs, and drops what its template adds', async () => {
  const listed = (await readManifest())['uses-permission'].map(({ $ }) => $);
  const named = (removed) =>
    listed
      .filter((permission) => (permission['tools:node'] === 'remove') === removed)
      .map((permission) => permission['android:name'].replace('android.permission.', ''))
      .sort();
  assert.deepEqual(named(false), [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  assert.deepEqual(named(true), [
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android keeps the app out of backups, and offers both languages', async () => {
  assert.equal((await readManifest()).application[0].$['android:allowBackup'], 'false');
  assert.match(read(`${ANDROID}/res/xml/locales_config.xml`), /name="en"[^]*name="fr"/);
});

test('Android has our icons and splash', async () => {
  const res = `${ANDROID}/res`;
  assert.match(read(`${res}/mipmap-anydpi-v26/ic_launcher.xml`), /foreground[^]*monochrome/);
  for (const name of ['iconBackground', 'splashscreen_background']) {
    assert.match(read(`${res}/values/colors.xml`), new RegExp(`"${name}">#2F70C7<`));
  }
  for (const name of [
    'notification_icon',
    'location_foreground_service_icon',
    'splashscreen_logo',
  ]) {
    await assertWhitePeaks(`${res}/drawable-xxhdpi/${name}.png`);
  }
});

test('both projects fetch Mapbox', () => {
  assert.match(read('ios/Podfile'), /\$RNMapboxMaps\.pre_install/);
  assert.match(read('android/build.gradle'), /api\.mapbox\.com/);
});
