const { readdirSync } = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const BATCH_COUNT = 2;

/** Registers the tests of every `BATCH_COUNT`th test file, from the one at `batchIndex`. */
module.exports = function registerBatch(batchIndex) {
  const testFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => /\.test\.tsx?$/.test(file))
    .sort()
    .filter((_file, index) => index % BATCH_COUNT === batchIndex);
  describe.each(testFiles)('%s', file => {
    require(path.join(SOURCE_DIRECTORY, file));
  });
};
