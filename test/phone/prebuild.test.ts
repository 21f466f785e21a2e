import plist from '@expo/plist';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { OFFLINE_ENVIRONMENT, ROOT_DIRECTORY, runExpo } from '../../scripts/expoCli';

const { XML } = createRequire(import.meta.url)('expo/config-plugins');
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'phone-prebuild-'));
const readAndroidXml = (filePath: string) =>
  XML.readXMLAsync({ path: path.join(projectDirectory, 'android/app/src/main', filePath) });
const readProjectFile = (pattern: string) =>
  readFileSync(globSync(path.join(projectDirectory, pattern))[0], 'utf8');
const listAttribute = (elements, name: string): string[] =>
  elements.map((element) => element.$[`android:${name}`]);
const ML_KIT_PATTERN = /mlkit|play-services-code-scanner/i;
const listMlKitLines = (pattern: string) =>
  globSync(pattern).flatMap((filePath) =>
    readFileSync(filePath, 'utf8')
      .split('\n')
      .filter((line) => ML_KIT_PATTERN.test(line)),
  );

beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  await runExpo(['prebuild', '--no-install'], projectDirectory, {
    ...OFFLINE_ENVIRONMENT,
    EXPO_PUBLIC_BOX_CLIENT_ID: 'example',
  });
  return () => rmSync(projectDirectory, { recursive: true });
}, 300_000);

describe('the iOS project', () => {
  const readInfo = () =>
    plist.parse(readFileSync(path.join(projectDirectory, 'ios/PdfNoteTaking/Info.plist'), 'utf8'));

  it('describes exactly the permissions whose request APIs a release build links', () => {
    const usageKeys = Object.keys(readInfo()).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    // The local network key belongs to the development client, and a build phase removes it.
    const projectPath = path.join(projectDirectory, 'ios/PdfNoteTaking.xcodeproj/project.pbxproj');
    expect(readFileSync(projectPath, 'utf8')).toContain('Strip Local Network Keys for Release');
    expect(readInfo().UIBackgroundModes).toBeUndefined();
  });

  it('declares usage descriptions for the camera and the microphone', () => {
    expect(readInfo().NSCameraUsageDescription).toMatch(/^Scan paper/);
    expect(readInfo().NSMicrophoneUsageDescription).toMatch(/^Record audio/);
  });

  it('links no ML Kit and no barcode scanner', () => {
    const properties = JSON.parse(readProjectFile('ios/Podfile.properties.json'));
    expect(properties['expo.camera.barcode-scanner-enabled']).toBe('false');
    expect(listMlKitLines('node_modules/{*,@*/*}/{,ios/,apple/}*.podspec')).toEqual([]);
    expect(readProjectFile('ios/Podfile')).not.toMatch(ML_KIT_PATTERN);
  });

  it('declares its export compliance', () => {
    expect(readInfo().ITSAppUsesNonExemptEncryption).toBe(false);
    expect(readInfo()).not.toHaveProperty('ITSEncryptionExportComplianceCode');
  });

  it('excludes the engine directory from backups at launch', () => {
    expect(readProjectFile('ios/*/AppDelegate.swift')).toMatch(
      /isExcludedFromBackup = true[^}]*return super.application/,
    );
  });

  it('receives copies of PDFs', () => {
    expect(readInfo()).toMatchObject({
      CFBundleDocumentTypes: [
        { LSItemContentTypes: ['com.adobe.pdf'] },
        { LSItemContentTypes: [expect.stringMatching(/\.editable-copy$/)] },
      ],
      UTExportedTypeDeclarations: [
        { UTTypeTagSpecification: { 'public.filename-extension': ['pdfnotes'] } },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  it('registers the sign-in schemes', () => {
    const schemes = readInfo().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toEqual(expect.arrayContaining(['pdfnotetaking', 'boxsdk-example']));
  });

  it('allows rotation and split screen', () => {
    expect(readInfo().UISupportedInterfaceOrientations).toHaveLength(4);
    expect(readInfo().UIRequiresFullScreen).toBeFalsy();
  });
});

describe('the Android project', () => {
  let manifest;
  beforeAll(async () => {
    ({ manifest } = await readAndroidXml('AndroidManifest.xml'));
  });
  const listFilterData = (action: string) =>
    manifest.application[0].activity[0]['intent-filter']
      .filter((filter) =>
        listAttribute(filter.action, 'name').includes(`android.intent.action.${action}`),
      )
      .flatMap((filter) => filter.data);

  it('has the camera and the microphone as its only runtime permissions, after merging library manifests', () => {
    const libraryPermissions = globSync(
      'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
    ).flatMap(
      (filePath) =>
        readFileSync(filePath, 'utf8').match(/(?<=<uses-permission[^>]*name=")[^"]+/g) ?? [],
    );
    const elements = manifest['uses-permission'];
    const requested = new Set([...libraryPermissions, ...listAttribute(elements, 'name')]);
    const removed = new Set(
      listAttribute(
        elements.filter((element) => element.$['tools:node'] === 'remove'),
        'name',
      ),
    );
    expect([...requested.difference(removed)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
    ]);
  });

  it('links no ML Kit in a release build', () => {
    const cameraBuild = readProjectFile('node_modules/expo-camera/android/build.gradle');
    // The development client scans QR codes with it.
    const mlKitLines = listMlKitLines('node_modules/{*,@*/*}/android/build.gradle{,.kts}').filter(
      (line) => !/^\s*debugOnly\b/.test(line),
    );
    expect(mlKitLines).not.toEqual([]);
    for (const line of mlKitLines) {
      // Follows each dependency to the property that makes it `compileOnly`.
      const configuration = /add\((\w+),/.exec(line)?.[1];
      const findDefinition = (pattern: string) => new RegExp(pattern).exec(cameraBuild)?.[1];
      const flag = findDefinition(`${configuration} = (\\w+) \\? "implementation" : "compileOnly"`);
      const variable = findDefinition(`${flag} = \\((\\w+) .* != "false"`);
      const property = findDefinition(`${variable} = findProperty\\('(.+)'\\)`);
      expect(readProjectFile('android/gradle.properties'), line).toContain(`\n${property}=false`);
    }
    // A prebuilt module ignores those properties, and brings the dependencies of its POM.
    const { buildFromSource } = JSON.parse(readProjectFile('package.json')).expo.autolinking
      .android;
    for (const pomPath of globSync('node_modules/{*,@*/*}/local-maven-repo/**/*.pom')) {
      if (ML_KIT_PATTERN.test(readFileSync(pomPath, 'utf8')))
        expect(buildFromSource).toContain(pomPath.split(path.sep)[1]);
    }
    expect(listMlKitLines(path.join(projectDirectory, 'android/{,app/}build.gradle'))).toEqual([]);
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });

  it('installs on a device without a camera', () => {
    expect(listAttribute(manifest['uses-feature'], 'required')).toEqual(['false', 'false']);
  });

  it('discards the intent of a launch from Recents before React Native reads it', () => {
    expect(readProjectFile('android/**/MainActivity.kt')).toMatch(
      /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY[^}]*}[^}]*super.onCreate/,
    );
  });

  it('builds expo-print from its patched source, which resumes no continuation twice', () => {
    const { expo } = JSON.parse(readProjectFile('package.json'));
    expect(expo.autolinking.android.buildFromSource).toContain('expo-print');
    expect(
      readProjectFile('node_modules/expo-print/android/src/**/PrintDocumentAdapter.kt'),
    ).not.toContain('continuation.resume');
  });

  it.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('accepts PDFs through %s', (action) => {
    expect(listAttribute(listFilterData(action), 'mimeType')).toContain('application/pdf');
  });

  it('registers the content, sign-in and share schemes', async () => {
    expect(listAttribute(listFilterData('VIEW'), 'scheme')).toEqual(
      expect.arrayContaining(['content', 'pdfnotetaking', 'boxsdk-example']),
    );
    const { resources } = await readAndroidXml('res/values/strings.xml');
    expect(resources.string.find((entry) => entry.$.name === 'share_into_scheme')._).toBe(
      'pdfnotetaking',
    );
  });

  it('includes the library in device transfer and excludes it from cloud backup', async () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    const allFiles = { domain: 'file', path: '.' };
    const rules = (await readAndroidXml('res/xml/data_extraction_rules.xml'))[
      'data-extraction-rules'
    ];
    expect(rules['device-transfer'][0].include).toEqual([{ $: allFiles }]);
    expect(rules['cloud-backup'][0].exclude).toContainEqual({ $: allFiles });
    const { include } = (await readAndroidXml('res/xml-v28/backup_rules.xml'))[
      'full-backup-content'
    ];
    expect(include.filter((rule) => rule.$.domain === 'file')).toEqual([
      { $: { ...allFiles, requireFlags: 'deviceToDeviceTransfer' } },
    ]);
  });
});
