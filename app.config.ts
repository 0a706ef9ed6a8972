import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#00338D';

const config: ExpoConfig = {
  name: 'Handsel',
  slug: 'handsel',
  scheme: 'handsel',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.handsel', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.handsel',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: ['android.permission.WRITE_CONTACTS', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-contacts',
      { contactsPermission: 'Handsel shows which of your contacts use it. Your address book stays on this phone.' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Handsel uses the photos you choose for messages, offers and your profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#151B2E' },
      },
    ],
  ],
  extra: { apiUrl: process.env.PUBLIC_URL },
};

export default config;
