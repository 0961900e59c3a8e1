import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { expo, EXPO_TIMEOUT_MS, root, scratchFolder } from './expo';

const project = scratchFolder();
const read = (file: string) => readFileSync(path.join(project, file), 'utf8');

beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(path.join(root, name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  await expo(['prebuild', '--no-install'], project);
}, EXPO_TIMEOUT_MS);

describe('the generated Android project', () => {
  const main = 'android/app/src/main';
  const manifest = () =>
    AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(project, main, 'AndroidManifest.xml'),
    );
  const application = async () =>
    AndroidConfig.Manifest.getMainApplicationOrThrow(await manifest());

  async function permissions(kind: 'asked' | 'removed') {
    return ((await manifest()).manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === (kind === 'removed'))
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('is called Diary under its icon', () => {
    expect(read(`${main}/res/values/strings.xml`)).toContain('"app_name">Diary<');
  });

  it('stays out of cloud backups and phone-to-phone transfer', async () => {
    expect((await application()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('declares the camera and exact alarms, and nothing unexpected', async () => {
    expect(await permissions('asked')).toEqual([
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes access to the whole photo library and drawing over other apps', async () => {
    expect(await permissions('removed')).toEqual(['READ_MEDIA_IMAGES', 'SYSTEM_ALERT_WINDOW']);
  });

  it('has its own notification icon', async () => {
    expect((await application())['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
    expect(existsSync(path.join(project, main, 'res/drawable-xxhdpi/notification_icon.png'))).toBe(
      true,
    );
  });

  it('has Inter as one family in four weights', () => {
    const weights = read(`${main}/res/font/xml_inter.xml`).match(/(?<=fontWeight=")\d+/g);
    expect(weights).toEqual(['400', '500', '600', '700']);
    expect(read(`${main}/java/app/carediary/MainApplication.kt`)).toContain(
      '"Inter", R.font.xml_inter',
    );
  });
});

describe('the generated iOS project', () => {
  const info = () => plist.parse(read('ios/Diary/Info.plist'));

  it('is called Diary under its icon', () => {
    expect(info().CFBundleDisplayName).toBe('Diary');
  });

  it('may show time-sensitive notifications, and has no push entitlement', () => {
    expect(plist.parse(read('ios/Diary/Diary.entitlements'))).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('asks for no background time', () => {
    expect(info()).not.toHaveProperty('UIBackgroundModes');
  });

  it.each(['Camera', 'PhotoLibrary', 'FaceID'])('gives its own neutral reason for %s', (use) => {
    const reason = info()[`NS${use}UsageDescription`];
    expect(reason).toMatch(/\w/);
    expect(reason).not.toMatch(/PRODUCT_NAME|mental|prescription|medic/i);
  });

  it('embeds Inter in four weights', () => {
    expect(info().UIAppFonts).toEqual([
      'Inter_400Regular.ttf',
      'Inter_500Medium.ttf',
      'Inter_600SemiBold.ttf',
      'Inter_700Bold.ttf',
    ]);
  });
});
