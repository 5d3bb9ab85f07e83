// Runs the steps of a native release build that need neither Xcode nor the Android SDK.
// Usage: node scripts/check-native.mjs [ENTRY_FILE]
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
// Metro does not remove unused exports, so one import of these adds the whole package.
const PACKAGE_INDEX_PATTERN =
  /node_modules\/(date-fns|react-native-paper\/(src|lib\/module))\/index\./;
const HERMES_DIRECTORIES = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

function runCommand(executable, args) {
  return execFileSync(executable, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function hasPodspec(packageName) {
  const fileNames = fs.readdirSync(
    path.join(PROJECT_ROOT, 'node_modules', packageName),
  );
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

function checkAutolinking() {
  const { dependencies } = readJson(path.join(PROJECT_ROOT, 'package.json'));
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
  const config = JSON.parse(
    runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']),
  );

  for (const platform of PLATFORMS) {
    const unlinkedPackages = nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedPackages.length > 0) {
      throw new Error(
        `Not autolinked for platform=${platform}: ${unlinkedPackages.join(', ')}`,
      );
    }
  }
  console.log(
    `autolinking: ${nativePackages.length} native packages on both platforms`,
  );
}

function runCodegen(outputDirectory) {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${PROJECT_ROOT}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
    // Without this flag, React Native's own artifacts are written to node_modules.
    '--forceOutputPath',
  ]);
  console.log('codegen: passed on both platforms');
}

function buildBundle(platform, entryFile, bundlePath) {
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Xcode and Gradle also pass an unminified bundle to Hermes.
    '--minify=false',
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  console.log(`${platform} bundle: ${formatFileSize(bundlePath)}`);
}

function checkBundleSources(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  const developmentSources = sources
    .map(source => path.relative(PROJECT_ROOT, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains development files: ${developmentSources.join(', ')}`,
    );
  }
  const packageIndex = sources.find(source =>
    PACKAGE_INDEX_PATTERN.test(source),
  );
  if (packageIndex) {
    throw new Error(
      `The ${platform} release bundle contains ${packageIndex}; import by subpath, as in 'date-fns/format'`,
    );
  }
}

function compileBytecode(platform, bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMES_DIRECTORIES[host]) {
    console.log(
      `${platform} bytecode: not checked, because hermesc does not run on host=${host}`,
    );
    return;
  }
  const compilerPath = path.join(
    PROJECT_ROOT,
    `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[host]}/hermesc`,
  );
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(`${platform} bytecode: ${formatFileSize(bytecodePath)}`);
}

const entryFile = process.argv[2] ?? 'index.js';
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'check-native-'));
try {
  checkAutolinking();
  runCodegen(outputDirectory);
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
    buildBundle(platform, entryFile, bundlePath);
    checkBundleSources(platform, bundlePath);
    compileBytecode(platform, bundlePath);
  }
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
