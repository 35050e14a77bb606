// Builds both release bundles as the native builds do, with Metro and hermesc.
// Fails if a bundle holds a file from dev/ or is too large.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

/** Low enough that an import of every icon and date locale exceeds it. */
const MAX_BYTECODE_BYTES = 6_500_000;

const HERMESC_BY_HOST_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const workspaceDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(workspaceDirectory, 'build');
const devDirectory = path.resolve(workspaceDirectory, '../../dev');

function resolvePackageFile(packageName, ...segments) {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), ...segments);
}

function runProgram(programPath, programArguments) {
  execFileSync(programPath, programArguments, {
    cwd: workspaceDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  runProgram(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`,
  ]);
  const hermesc = HERMESC_BY_HOST_PLATFORM[process.platform];
  runProgram(resolvePackageFile('hermes-compiler', 'hermesc', hermesc), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return {
    sourcePaths: JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources,
    byteCount: fs.statSync(bytecodePath).size,
  };
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function listViolations({ sourcePaths, byteCount }) {
  const violations = sourcePaths
    .filter(sourcePath => sourcePath.startsWith(devDirectory + path.sep))
    .map(sourcePath => `the bundle includes ${sourcePath}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    violations.push(
      `the bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`
    );
  }
  return violations;
}

fs.mkdirSync(outputDirectory, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bundle.byteCount)} of bytecode from ${bundle.sourcePaths.length} files`
  );
  for (const violation of listViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
