// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'build/native';
const MAX_BYTECODE_BYTES = 7_000_000;
const API_URL = 'https://api.example.com';
const DEBUG_ENTRY = 'dev/phone/index.tsx';
// The flags of a release build, which moves debug information into a source map.
const HERMESC_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];
const HERMESC = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
}[process.platform];

async function runCommand(command, args) {
  const env = { ...process.env, APP_API_URL: API_URL };
  const { stdout } = await promisify(execFile)(command, args, { env, maxBuffer: 2 ** 26 });
  return stdout;
}

/** Runs a React Native CLI command; each key of `options` becomes `--key value`. */
function runReactNative(command, options = {}) {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  return runCommand('node_modules/.bin/react-native', [command, ...args]);
}

/** Bundles as Gradle and Xcode do for a release, and lists the bundle's modules from dev/. */
async function createBundle(platform, entryFile, bundleFile) {
  const sourceMapFile = `${bundleFile}.map`;
  await runReactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': entryFile,
    'bundle-output': bundleFile,
    'sourcemap-output': sourceMapFile,
  });
  const { sections } = JSON.parse(await readFile(sourceMapFile, 'utf8'));
  const modules = sections.flatMap(({ map }) => map.sources).map(file => path.relative('.', file));
  return { devModules: modules.filter(file => file.startsWith('dev/')) };
}

async function checkReleaseBundle(platform) {
  const bundleFile = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const { devModules } = await createBundle(platform, 'index.js', bundleFile);
  assert.deepEqual(devModules, [], `${bundleFile} contains modules from dev/`);
  assert((await readFile(bundleFile)).includes(API_URL), `${bundleFile} lacks APP_API_URL`);

  const bytecodeFile = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  await runCommand(HERMESC, [...HERMESC_FLAGS, '-out', bytecodeFile, bundleFile]);
  const { size } = await stat(bytecodeFile);
  assert(size < MAX_BYTECODE_BYTES, `${bytecodeFile} is ${size} bytes, over ${MAX_BYTECODE_BYTES}`);
  console.log(`${platform} release: ${(size / 1e6).toFixed(2)} MB of bytecode, no dev/ module`);
}

/** Also shows that the search for dev/ modules finds them when they are present. */
async function checkDebugEntry(platform) {
  const bundleFile = `${OUTPUT_DIRECTORY}/${platform}.debug.js`;
  const { devModules } = await createBundle(platform, DEBUG_ENTRY, bundleFile);
  assert(devModules.includes(DEBUG_ENTRY), `the source map of ${bundleFile} lacks ${DEBUG_ENTRY}`);
  console.log(`${platform} debug entry: bundles with ${devModules.length} dev/ modules`);
}

async function checkAutolinking() {
  const { dependencies, project } = JSON.parse(await runReactNative('config'));
  const libraries = Object.values(dependencies);
  for (const platform of PLATFORMS) {
    assert(project[platform], `the CLI finds no ${platform} project`);
    const unlinkedNames = libraries
      .filter(({ platforms }) => !platforms[platform])
      .map(({ name }) => name);
    assert.deepEqual(unlinkedNames, [], `libraries are not linked on ${platform}`);
  }
  console.log(`autolinking: ${libraries.length} libraries on both platforms`);
}

async function checkCodegen() {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen`;
  await runReactNative('codegen', { platform: 'all', outputPath });
  const files = await readdir(outputPath, { recursive: true });
  for (const extension of ['.mm', '.java']) {
    assert(
      files.some(file => file.endsWith(extension)),
      `codegen wrote no ${extension} file`
    );
  }
  console.log('codegen: succeeds for both platforms');
}

/** Android packages the whole directory, but iOS registers only the fonts that it lists. */
async function checkFonts() {
  const infoPlist = await readFile('ios/Lemma/Info.plist', 'utf8');
  const fontFiles = await readdir('assets/fonts');
  const unlistedFiles = fontFiles.filter(file => !infoPlist.includes(`>fonts/${file}<`));
  assert.deepEqual(unlistedFiles, [], 'UIAppFonts in Info.plist lacks fonts');
  console.log(`fonts: ${fontFiles.length} registered`);
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await checkFonts();
await checkAutolinking();
await checkCodegen();
for (const platform of PLATFORMS) {
  await checkReleaseBundle(platform);
  await checkDebugEntry(platform);
}
