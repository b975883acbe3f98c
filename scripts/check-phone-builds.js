// Runs the steps of a release build that need no Xcode, Android SDK or network.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const root = path.dirname(import.meta.dirname);
const installed = (...parts) => path.join(root, 'node_modules', ...parts);
const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));

const HERMES_MAGIC = Buffer.from('c61fbc03c103191f', 'hex');
const hermesc = installed(
  'react-native/sdks/hermesc',
  os.platform() === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-builds-'));

const dependencies = Object.keys(
  readJson(path.join(root, 'package.json')).dependencies,
).filter(name => name !== 'react-native');
const ships = file => name => fs.existsSync(installed(name, file));
const expoModules = dependencies.filter(ships('expo-module.config.json'));
// The expo package itself is both kinds.
const reactNativeModules = dependencies
  .filter(name => ships('android')(name) || ships('ios')(name))
  .filter(name => name === 'expo' || !expoModules.includes(name));
const codegenNames = reactNativeModules.flatMap(
  name => readJson(installed(name, 'package.json')).codegenConfig?.name ?? [],
);

const run = (command, args, env = {}) => {
  const result = spawnSync(command, args, {
    cwd: root,
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      TMPDIR: scratch,
      ...env,
    },
  });
  if (result.status !== 0) {
    const output = result.error ?? result.stdout + result.stderr;
    throw new Error(`${command} ${args.join(' ')} failed:\n${output}`);
  }
  return result.stdout;
};
const runNode = (script, ...args) =>
  run(process.execPath, [installed(script), ...args]);
const autolink = (command, platform) =>
  runNode('expo/bin/autolinking', command, '--json', '--platform', platform);

const requireAll = (names, isThere) => {
  const missing = names.filter(name => !isThere(name));
  if (missing.length > 0) {
    throw new Error(`Missing: ${missing.join(', ')}`);
  }
  return `all ${names.length} found`;
};

const linkExpoModules = platform => {
  const { modules } = JSON.parse(
    autolink('resolve', platform === 'ios' ? 'apple' : platform),
  );
  return requireAll(expoModules, name =>
    modules.some(({ packageName }) => packageName === name),
  );
};

const linkReactNativeModules = (platform, folder) => {
  const config = autolink('react-native-config', platform);
  // Codegen takes its list of libraries from here.
  const file = `${folder}/build/generated/autolinking/autolinking.json`;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, config);

  const linked = JSON.parse(config).dependencies;
  return requireAll(
    reactNativeModules,
    name => linked[name]?.platforms[platform],
  );
};

const generateCode = (platform, folder) => {
  runNode(
    'react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', root, '--targetPlatform', platform, '--outputPath', folder],
  );
  const files = fs.readdirSync(folder, { recursive: true });
  return requireAll(codegenNames, name =>
    files.some(file => file.includes(name)),
  );
};

// The two commands that React Native's Gradle plugin runs.
const bundleForAndroid = folder => {
  const bundle = path.join(folder, 'index.android.bundle');
  runNode(
    'expo/bin/cli',
    ...['export:embed', '--platform', 'android', '--reset-cache'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--entry-file', path.join(root, 'index.js')],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
    ...['--assets-dest', folder],
  );
  run(hermesc, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  return `${bundle}.hbc`;
};

// The Xcode project's own build phase, with the variables that Xcode gives it.
const bundleForIos = folder => {
  fs.mkdirSync(path.join(folder, 'App.app'));
  run('bash', ['ios/scripts/bundle.sh'], {
    CONFIGURATION: 'Release',
    CONFIGURATION_BUILD_DIR: folder,
    HERMES_CLI_PATH: hermesc,
    PLATFORM_NAME: 'iphoneos',
    PODS_ROOT: path.join(root, 'ios/Pods'),
    PROJECT_DIR: path.join(root, 'ios'),
    REACT_NATIVE_PATH: installed('react-native'),
    UNLOCALIZED_RESOURCES_FOLDER_PATH: 'App.app',
  });
  return path.join(folder, 'App.app/main.jsbundle');
};

const makeBundle = (platform, folder) => {
  const bundle = platform === 'ios' ? bundleForIos : bundleForAndroid;
  const bytes = fs.readFileSync(bundle(folder));
  if (!bytes.subarray(0, HERMES_MAGIC.length).equals(HERMES_MAGIC)) {
    throw new Error('The bundle is not Hermes bytecode.');
  }
  return `${(bytes.length / 1e6).toFixed(1)} MB of Hermes bytecode`;
};

const STEPS = {
  'Expo modules': linkExpoModules,
  'React Native modules': linkReactNativeModules,
  codegen: generateCode,
  'release bundle': makeBundle,
};

try {
  for (const platform of ['android', 'ios']) {
    for (const [title, step] of Object.entries(STEPS)) {
      process.stdout.write(`${platform}, ${title}: `);
      console.log(step(platform, path.join(scratch, platform)));
    }
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
