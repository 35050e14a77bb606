const mobileConfig = require('@fobless/mobile/metro.config');

// A debug build loads `index` from Metro's project root, which is this directory.
module.exports = { ...mobileConfig, projectRoot: __dirname };
