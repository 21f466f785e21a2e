import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.pdfnotetaking';
const BOX_CLIENT_ID = process.env.EXPO_PUBLIC_BOX_CLIENT_ID;
/** Set per platform, because expo-sharing's plugin needs the top-level scheme to be one string. */
const BOX_SCHEME = BOX_CLIENT_ID ? `boxsdk-${BOX_CLIENT_ID}` : undefined;
/** App Store Connect issues one when it judges the app's use of AES not to be exempt. */
const EXPORT_COMPLIANCE_CODE = process.env.EXPORT_COMPLIANCE_CODE || undefined;
const EDITABLE_COPY_TYPE = `${APPLICATION_ID}.editable-copy`;
/** Mail and chat apps often label a PDF as octet-stream, which is also an editable copy's type. */
const INCOMING_MIME_TYPES = ['application/pdf', 'application/x-pdf', 'application/octet-stream'];

const config: ExpoConfig = {
  name: 'Pdf Note Taking',
  slug: 'pdf-note-taking',
  version: '1.4.0',
  platforms: ['ios', 'android'],
  scheme: 'pdfnotetaking',
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    scheme: BOX_SCHEME,
    supportsTablet: true,
    config: { usesNonExemptEncryption: EXPORT_COMPLIANCE_CODE !== undefined },
    infoPlist: {
      ITSEncryptionExportComplianceCode: EXPORT_COMPLIANCE_CODE,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'PDF document',
          CFBundleTypeRole: 'Editor',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf'],
        },
        {
          CFBundleTypeName: 'Editable copy',
          CFBundleTypeRole: 'Editor',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [EDITABLE_COPY_TYPE],
        },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: EDITABLE_COPY_TYPE,
          UTTypeDescription: 'Editable copy',
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: { 'public.filename-extension': ['pdfnotes'] },
        },
      ],
      // iOS then delivers a copy, which the app may delete, instead of the user's original.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    scheme: BOX_SCHEME,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#14523c',
    },
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      // The recording service runs without it.
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: INCOMING_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    './plugins/withoutIosBackgroundAudio',
    [
      'expo-audio',
      {
        microphonePermission: 'Record audio while you write. Recordings are kept with your notes.',
        enableBackgroundPlayback: false,
        enableBackgroundRecording: true,
      },
    ],
    [
      'expo-image-picker',
      {
        // App Store Connect requires this text, because the picker links the permission request.
        photosPermission: 'Choose photos to put on your pages, or to make a PDF from.',
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Scan paper into a PDF, or read the sync code on your other device. Pictures are processed on this device.',
        // It would link ML Kit, which reports usage.
        barcodeScannerEnabled: false,
      },
    ],
    './plugins/withPlainCamera',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: INCOMING_MIME_TYPES,
          multipleShareMimeTypes: INCOMING_MIME_TYPES,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#eef2ec',
        dark: { backgroundColor: '#111815' },
      },
    ],
    './plugins/withAndroidBackupRules',
    './plugins/withEngineBackupExclusion',
    './plugins/withHistoryIntentReset',
  ],
};

export default config;
