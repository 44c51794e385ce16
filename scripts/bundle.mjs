// Builds the production JavaScript for both platforms as Gradle and Xcode do, and inspects it.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 7_500_000;
const TEST_LOGIN_DOMAIN = 'framewalk.test';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|server)\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function createBundle(platform, bundlePath) {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.dirname(bundlePath),
  };
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export:embed', ...Object.entries(options).flat()],
    { stdio: 'inherit', env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]),
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function findDevelopmentCode(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map((source) =>
    source.replace(process.cwd(), '').replaceAll(path.sep, '/'),
  );
  if (!sourcePaths.includes('/index.js')) {
    throw new Error(`Expected the source map of ${bundlePath} to list /index.js`);
  }
  const findings = sourcePaths.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (readFileSync(bundlePath, 'utf8').includes(TEST_LOGIN_DOMAIN)) {
    findings.push(`the test login domain ${TEST_LOGIN_DOMAIN}`);
  }
  return findings;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join('build', 'bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  createBundle(platform, bundlePath);
  const findings = findDevelopmentCode(bundlePath);
  if (findings.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${findings.join(', ')}`);
  }

  compileBytecode(bundlePath, bytecodePath);
  const { size } = statSync(bytecodePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
