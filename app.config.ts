import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#00338D';

const PURPOSE_STRINGS = {
  en: {
    NSContactsUsageDescription:
      'Handsel finds which of your contacts use it. Only hashes of their numbers and e-mail addresses leave this phone.',
    NSPhotoLibraryUsageDescription: 'Handsel uses the photos you choose for messages, offers and your profile.',
  },
  es: {
    NSContactsUsageDescription:
      'Handsel busca cuáles de tus contactos lo usan. De este teléfono solo salen hashes de sus números y correos.',
    NSPhotoLibraryUsageDescription: 'Handsel usa las fotos que eliges para tus mensajes, tus ofertas y tu perfil.',
  },
};

/** Libraries declare these permissions for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
];

/** What the server stores. Keep it in step with the privacy policy. */
const COLLECTED_DATA_TYPES = [
  'Contacts',
  'DeviceID',
  'EmailAddress',
  'EmailsOrTextMessages',
  'Name',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'ProductInteraction',
  'PurchaseHistory',
  'UserID',
];

/** The reason codes that the manifests of React Native and the installed modules declare. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Handsel',
  slug: 'handsel',
  scheme: 'handsel',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PURPOSE_STRINGS.en }, es: { ios: PURPOSE_STRINGS.es } },
  ios: {
    bundleIdentifier: 'app.handsel',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: 'app.handsel',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' }],
    ['expo-contacts', { contactsPermission: PURPOSE_STRINGS.en.NSContactsUsageDescription }],
    [
      'expo-image-picker',
      {
        photosPermission: PURPOSE_STRINGS.en.NSPhotoLibraryUsageDescription,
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
