const fs = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIG_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase fails the build without its configuration file, so a platform that
// lacks the file is set to null, which turns autolinking off.
const firebasePlatforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG_FILES)
    .filter(([, file]) => !fs.existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null])
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: firebasePlatforms },
    '@react-native-firebase/crashlytics': { platforms: firebasePlatforms },
  },
};
