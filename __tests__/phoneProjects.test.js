/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { displayName, name as moduleName } from '../app.json';
import { dependencies, version } from '../package.json';

const APP_ID = 'app.medicinehistory.tracker';
const root = path.dirname(__dirname);
const exists = file => fs.existsSync(path.join(root, file));
const read = file => fs.readFileSync(path.join(root, file), 'utf8');
const readXml = file => XML.parseXMLAsync(read(file));

describe('The Android project', () => {
  const main = 'android/app/src/main';
  const kotlin = `${main}/java/${APP_ID.replaceAll('.', '/')}`;
  const camera =
    'node_modules/react-native-vision-camera/android/src/main/java/com/mrousavy/camera/react';
  const mainActivity = read(`${kotlin}/MainActivity.kt`);
  const mainApplication = read(`${kotlin}/MainApplication.kt`);
  const gradle = read('android/app/build.gradle');
  const properties = AndroidConfig.Properties.parsePropertiesFile(
    read('android/gradle.properties'),
  );
  let manifest;
  let application;

  beforeAll(async () => {
    ({ manifest } = await readXml(`${main}/AndroidManifest.xml`));
    [application] = manifest.application;
  });

  const permissions = (...mergeRules) =>
    manifest['uses-permission']
      .filter(({ $ }) => mergeRules.includes($['tools:node'] ?? 'merge'))
      .map(({ $ }) => $['android:name'].split('.').pop())
      .sort();

  it('starts the registered component under our name and version', () => {
    expect(mainActivity).toContain(`String = "${moduleName}"`);
    expect(read(`${main}/res/values/strings.xml`)).toContain(displayName);
    expect(gradle).toContain(`applicationId "${APP_ID}"`);
    expect(gradle).toContain(`versionName "${version}"`);
  });

  it('asks for six permissions and no more', () => {
    expect(permissions('merge', 'replace')).toEqual([
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it("keeps or removes on purpose each permission in a dependency's manifest", () => {
    const merged = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(exists)
      .flatMap(
        file => read(file).match(/(?<=android\.permission\.)\w+/g) ?? [],
      );
    expect(merged).toContain('WRITE_EXTERNAL_STORAGE');
    expect([
      ...permissions('merge', 'replace', 'remove'),
      'ACCESS_NETWORK_STATE',
      'WAKE_LOCK',
    ]).toEqual(expect.arrayContaining(merged));
  });

  it('lets no library limit exact alarms to older versions', () => {
    expect(permissions('replace')).toContain('SCHEDULE_EXACT_ALARM');
  });

  it.each([
    ['newArchEnabled', 'true'],
    ['hermesEnabled', 'true'],
    ['edgeToEdgeEnabled', 'true'],
    ['AsyncStorage_db_size_in_MB', '100'],
    ['VisionCamera_enableCodeScanner', 'true'],
    ['VisionCamera_enableFrameProcessors', 'false'],
  ])('sets %s to %s', (key, value) => {
    expect(properties).toContainEqual({ type: 'property', key, value });
  });

  it('loads Expo modules and bundles with their CLI', () => {
    expect(read('android/settings.gradle')).toContain('useExpoModules()');
    expect(read('android/build.gradle')).toContain('"expo-root-project"');
    expect(mainActivity).toContain('ReactActivityDelegateWrapper(');
    expect(mainApplication).toContain('ReactNativeHostWrapper(');
    expect(mainApplication).toContain('.onApplicationCreate(this)');
    expect(gradle).toContain('bundleCommand = "export:embed"');
  });

  it("finds Notifee's core, the .env reader and all else it takes from node_modules", () => {
    const paths = ['settings', 'build', 'app/build'].flatMap(name =>
      read(`android/${name}.gradle`).match(/node_modules\/[^"]+/g),
    );
    expect(paths).toContain('node_modules/@notifee/react-native/android/libs');
    expect(paths).toContainEqual(expect.stringContaining('dotenv.gradle'));
    expect(paths.filter(file => !exists(file))).toEqual([]);
  });

  it('passes Back to JavaScript and restores no stale screen', () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
    expect(mainActivity).toContain('super.onCreate(null)');
  });

  it('opens the sign-in return link in the running app', () => {
    const [activity] = application.activity;
    const filter = activity['intent-filter'].find(({ data }) => data);
    expect(activity.$['android:launchMode']).toBe('singleTask');
    expect(filter.data[0].$).toEqual({
      'android:scheme': APP_ID,
      'android:host': 'signed-in',
    });
    expect(filter.category.map(({ $ }) => $['android:name'])).toEqual([
      'android.intent.category.DEFAULT',
      'android.intent.category.BROWSABLE',
    ]);
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'keeps the record and the token out of %s',
    async route => {
      const resource = application.$['android:dataExtractionRules'].slice(1);
      const rules = await readXml(`${main}/res/${resource}.xml`);
      const [{ exclude }] = rules['data-extraction-rules'][route];
      expect(application.$['android:allowBackup']).toBe('false');
      expect(exclude.map(({ $ }) => $.domain)).toEqual(
        expect.arrayContaining(['database', 'file', 'sharedpref']),
      );
    },
  );

  it("switches off the scanner's usage reports", () => {
    const reporter = application.service.find(({ $ }) =>
      $['android:name'].endsWith('.TransportBackendDiscovery'),
    );
    expect(reporter.$['tools:node']).toBe('remove');
  });

  it("hands over a scanned code's raw bytes", () => {
    const events = read(`${camera}/CameraView+Events.kt`);
    expect(events).toContain('code.putArray("rawBytes", rawBytes)');
  });

  it('lists the cameras only once the system has found them', () => {
    expect(read(`${camera}/CameraDevicesManager.kt`)).toMatch(
      /startUp\.join\(\)\s+try {\s+sendAvailableDevicesChangedEvent\(\)/,
    );
  });

  it('stays light, and ships the fonts and every icon', () => {
    expect(mainApplication).toContain('MODE_NIGHT_NO');
    expect(gradle).toContain('main.assets.srcDir "../../assets"');
    const icons = ['m', 'h', 'xh', 'xxh', 'xxxh'].flatMap(density => [
      `drawable-${density}dpi/ic_notification.png`,
      `mipmap-${density}dpi/ic_launcher.png`,
      `mipmap-${density}dpi/ic_launcher_foreground.png`,
      `mipmap-${density}dpi/ic_launcher_monochrome.png`,
    ]);
    expect(icons.filter(icon => !exists(`${main}/res/${icon}`))).toEqual([]);
  });

  it('checks a release, signs it with its own key and allows it no cleartext', () => {
    expect(gradle).toContain('apply from: "release-checks.gradle"');
    expect(gradle).toMatch(/release {\s+signingConfig signingConfigs\.release/);
    // React Native's Gradle plugin fills this in: true for debug builds only.
    expect(application.$['android:usesCleartextTraffic']).toBe(
      '${usesCleartextTraffic}',
    );
  });
});

describe('The iOS project', () => {
  const app = `ios/${moduleName}`;
  const info = plist.parse(read(`${app}/Info.plist`));
  const appDelegate = read(`${app}/AppDelegate.swift`);
  const podfile = read('ios/Podfile');
  const project = IOSConfig.XcodeUtils.getPbxproj(root);
  const { firstTarget: target, uuid } = project.getFirstTarget();
  const scriptOf = title => {
    const phase = target.buildPhases.find(({ comment }) => comment === title);
    const { objects } = project.hash.project;
    return objects.PBXShellScriptBuildPhase[phase.value].shellScript;
  };

  it('starts the registered component under our name, always light', () => {
    expect(appDelegate).toContain(`withModuleName: "${moduleName}"`);
    expect(info.CFBundleDisplayName).toBe(displayName);
    expect(info.UIUserInterfaceStyle).toBe('Light');
  });

  it.each(['Debug', 'Release'])(
    'gives a %s build our id, our version and time-sensitive reminders',
    build => {
      const setting = key =>
        IOSConfig.XcodeUtils.unquote(project.getBuildProperty(key, build));
      const entitlements = read(`ios/${setting('CODE_SIGN_ENTITLEMENTS')}`);
      expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toBe(APP_ID);
      expect(setting('MARKETING_VERSION')).toBe(version);
      expect(plist.parse(entitlements)).toEqual({
        'com.apple.developer.usernotifications.time-sensitive': true,
      });
    },
  );

  it('says why it wants the camera and photos, and wants nothing else', () => {
    expect(
      Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
    ).toEqual([
      ['NSCameraUsageDescription', expect.stringMatching(/barcode/)],
      ['NSPhotoLibraryUsageDescription', expect.stringMatching(/prescription/)],
    ]);
    expect(podfile).toMatch(/^\$VCEnableLocation = false$/m);
    expect(podfile).toMatch(/^\$VCEnableFrameProcessors = false$/m);
  });

  it('loads Expo modules and bundles with their CLI', () => {
    expect(podfile).toContain('use_expo_modules!');
    expect(appDelegate).toContain('class AppDelegate: ExpoAppDelegate');
    expect(appDelegate).toContain('bindReactNativeFactory(factory)');
    expect(scriptOf('Bundle React Native code and images')).toContain(
      'scripts/bundle.sh',
    );
  });

  it('hands the sign-in return link to Linking', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([APP_ID]);
    expect(appDelegate).toContain('RCTLinkingManager.application(app, open:');
  });

  it('ends an export however the share sheet is left', () => {
    expect(read('node_modules/expo-sharing/ios/SharingModule.swift')).toContain(
      'completionWithItemsHandler = { _, _, _, _ in',
    );
  });

  it('may fetch in the background', () => {
    expect(info.UIBackgroundModes).toEqual(['fetch']);
    expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.transistorsoft.fetch',
    ]);
  });

  it.each(['Lato-Regular.ttf', 'Lato-Bold.ttf'])('ships %s', font => {
    const { files } = project.pbxResourcesBuildPhaseObj(uuid);
    const folder = project.pbxGroupByName('Fonts').path;
    expect(files.map(file => file.comment)).toContain(`${font} in Resources`);
    expect(exists(`ios/${folder}/${font}`)).toBe(true);
    expect(info.UIAppFonts).toContain(font);
  });

  it('has the icon font and every size of app icon', () => {
    const folder = `${app}/Images.xcassets/AppIcon.appiconset`;
    const { images } = JSON.parse(read(`${folder}/Contents.json`));
    expect(
      images.filter(({ filename }) => exists(`${folder}/${filename}`)),
    ).toHaveLength(9);
    expect(info.UIAppFonts).toContain('MaterialDesignIcons.ttf');
  });

  it('checks a release and allows it no cleartext', () => {
    expect(scriptOf('Check release settings')).toContain(
      'scripts/check-release-settings.rb',
    );
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});

describe('A release build', () => {
  const check = (...args) =>
    spawnSync(
      process.execPath,
      [path.join(root, 'scripts/check-release-settings.js'), ...args],
      { encoding: 'utf8' },
    );

  it.each(['https://pharmacy.example', 'https://pharmacy.example:8443/app/'])(
    'accepts the server %s',
    url => expect(check(url, 'SERVER_URL').status).toBe(0),
  );

  it.each([
    '',
    'http://127.0.0.1:3000',
    'pharmacy.example',
    'https://',
    'https://pharmacy.example:port',
    'https://pharmacy.example/ # live',
  ])('refuses the server "%s"', url => {
    expect(check(url, 'SERVER_URL')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('needs an https:// address'),
    });
  });

  it('refuses to build any other setting into the app', () => {
    const result = check('https://pharmacy.example', 'SERVER_URL', 'SECRET');
    expect(result.status).toBe(1);
    expect(result.stderr).toContain('Remove SECRET from .env');
  });
});
