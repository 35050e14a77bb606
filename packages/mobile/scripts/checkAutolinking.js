// Reads the output of `react-native config` from standard input. Fails unless
// every dependency with a podspec is linked into both projects.
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');
const projectConfig = require('../react-native.config');

const linkedPackages = JSON.parse(fs.readFileSync(0, 'utf8')).dependencies;

function hasPodspec(packageName) {
  const packageDirectory = require.resolve
    .paths(packageName)
    .map(directory => path.join(directory, packageName))
    .find(directory => fs.existsSync(directory));
  return fs
    .readdirSync(packageDirectory)
    .some(fileName => fileName.endsWith('.podspec'));
}

const nativePackageNames = Object.keys(dependencies).filter(
  packageName => packageName !== 'react-native' && hasPodspec(packageName)
);

for (const platform of ['android', 'ios']) {
  const expectedNames = nativePackageNames.filter(
    name => projectConfig.dependencies[name]?.platforms[platform] !== null
  );
  const missingNames = expectedNames.filter(
    name => !linkedPackages[name]?.platforms[platform]
  );
  if (missingNames.length > 0) {
    console.error(`${platform}: not linked: ${missingNames.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${expectedNames.length} libraries linked`);
  }
}
