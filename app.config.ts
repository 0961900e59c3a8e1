import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

// The name, the id and every prompt are neutral, since anyone holding the phone can read them.
const APP_ID = 'app.carediary';
const FACE_ID_REASON = 'Face ID unlocks your diary.';

const ACCENT = '#23655F';
const PICKER_ACCENT = { light: ACCENT, dark: '#86C9BE' };
const GROUND = { light: '#F7F5F0', dark: '#131A1C' };

const inter = Object.entries({ Regular: 400, Medium: 500, SemiBold: 600, Bold: 700 }).map(
  ([name, weight]) => ({
    weight,
    path: `./node_modules/@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
  }),
);

export default {
  name: 'Diary',
  slug: 'mental-care-diary',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Lets a dose reminder through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSCameraUsageDescription: 'The camera takes the photo to read. It stays on this phone.',
      NSPhotoLibraryUsageDescription: 'You choose the photo to read. It stays on this phone.',
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: ACCENT,
    },
    // The libraries that need these two do not declare them.
    permissions: ['android.permission.CAMERA', 'android.permission.SCHEDULE_EXACT_ALARM'],
    // Declared by the template or a library, for things that the diary never does.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    // A plugin's changes are made after those of the plugins below it, so this one stays first.
    './plugins/withoutRemoteWakeUps',
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT }],
    // Also keeps the diary and its keys out of Android's phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASON }],
    [
      'expo-font',
      {
        ios: { fonts: inter.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: inter }] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: GROUND.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: GROUND.dark },
      },
    ],
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          datePicker: { colorAccent: PICKER_ACCENT },
          timePicker: {
            numbersSelectorColor: PICKER_ACCENT,
            headerBackground: { light: ACCENT, dark: ACCENT },
          },
        },
      },
    ],
    'expo-localization',
    'react-native-quick-crypto',
  ],
} satisfies ExpoConfig;
