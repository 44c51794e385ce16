// Runs the steps of a native build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import plist from 'plist';
import xcode from 'xcode';
import { parseStringPromise as parseXml } from 'xml2js';

const CODEGEN_DIRECTORY = 'build/codegen';
const GLYPH_DIRECTORY = 'assets/map/glyphs';

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => path.join(directory, name));
}

function runNode(...nodeArguments) {
  return execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

function runAutolinking(command, platform) {
  const cliPath = 'node_modules/expo/bin/autolinking';
  return JSON.parse(runNode(cliPath, command, '--platform', platform, '--json'));
}

function listNativeDependencies() {
  return Object.keys(readJson('package.json').dependencies).filter((name) =>
    ['build.gradle', 'build.gradle.kts'].some((fileName) =>
      existsSync(path.join('node_modules', name, 'android', fileName)),
    ),
  );
}

function checkAutolinking(platform, nativeDependencies) {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const linkedNames = [
    ...Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]),
    ...modules.map((expoModule) => expoModule.packageName),
  ];
  const unlinkedNames = nativeDependencies.filter((name) => !linkedNames.includes(name));
  assert.deepEqual(unlinkedNames, [], `Autolinking for ${platform} misses: ${unlinkedNames}`);
  console.log(`${platform}: autolinking finds ${nativeDependencies.length} native dependencies`);
}

function checkCodegen(platform, nativeDependencies) {
  const outputDirectory = path.join(CODEGEN_DIRECTORY, platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runNode(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  );

  const specNames = nativeDependencies
    .map((name) => readJson(path.join('node_modules', name, 'package.json')).codegenConfig)
    .filter((config) => config && !config.includesGeneratedCode)
    .map((config) => config.name);
  const generatedPaths = listFiles(outputDirectory, /\.h$/);
  const missingNames = specNames.filter(
    (name) => !generatedPaths.some((filePath) => filePath.includes(name)),
  );
  assert.deepEqual(missingNames, [], `Codegen for ${platform} misses: ${missingNames}`);
  console.log(`${platform}: codegen writes ${specNames.length} library specs`);
}

async function checkXmlFiles() {
  const filePaths = [
    ...listFiles('android/app/src', /\.xml$/),
    ...listFiles('ios/Framewalk', /\.(plist|xcprivacy|entitlements)$/),
    ...listFiles('ios/Framewalk.xcodeproj', /\.xcscheme$/),
  ];
  for (const filePath of filePaths) {
    await assert.doesNotReject(parseXml(readFileSync(filePath)), `${filePath} is malformed`);
  }
  console.log(`${filePaths.length} XML files and property lists are well-formed`);
}

function checkXcodeProject() {
  const project = xcode.project('ios/Framewalk.xcodeproj/project.pbxproj').parseSync();
  const referencedPaths = Object.values(project.pbxFileReferenceSection())
    .filter((reference) => reference.sourceTree === '"<group>"')
    .map((reference) => reference.path.replaceAll('"', ''))
    // `pod install` generates these.
    .filter((filePath) => !filePath.includes('Target Support Files'));
  for (const filePath of referencedPaths) {
    assert(
      existsSync(path.join('ios', filePath)),
      `The Xcode project refers to missing ${filePath}`,
    );
  }

  const { UIAppFonts } = plist.parse(readFileSync('ios/Framewalk/Info.plist', 'utf8'));
  for (const fontPath of listFiles('assets/fonts', /\.ttf$/)) {
    const fileName = path.basename(fontPath);
    assert(UIAppFonts.includes(fileName), `UIAppFonts in Info.plist lacks ${fileName}`);
    assert(
      referencedPaths.includes(`../assets/fonts/${fileName}`),
      `The Xcode project lacks ${fileName}`,
    );
  }
  console.log('ios: the Xcode project parses, and its files and fonts exist');
}

/** MapLibre Native never draws a tile whose labels need a missing range. */
function checkGlyphs() {
  const ranges = Array.from({ length: 256 }, (_, index) => `${index * 256}-${index * 256 + 255}`);
  for (const fontStack of readdirSync(GLYPH_DIRECTORY)) {
    const missingRanges = ranges.filter(
      (range) => !existsSync(path.join(GLYPH_DIRECTORY, fontStack, `${range}.pbf`)),
    );
    assert.deepEqual(missingRanges, [], `${fontStack} lacks the glyph ranges ${missingRanges}`);
  }
  console.log('Every map font has a file for every glyph range');
}

const nativeDependencies = listNativeDependencies();
for (const platform of ['android', 'ios']) {
  checkAutolinking(platform, nativeDependencies);
  checkCodegen(platform, nativeDependencies);
}
await checkXmlFiles();
checkXcodeProject();
checkGlyphs();
