module.exports = require('@fobless/mobile/babel.config');
