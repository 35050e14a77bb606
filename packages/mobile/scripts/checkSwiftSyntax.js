// Parses the Swift files in the arguments. .ci/check-native installs the parser
// and sets NODE_PATH, because it must be installed with --ignore-scripts.
const fs = require('node:fs');
const Parser = require('tree-sitter');
const Swift = require('tree-sitter-swift');

function findDeepestError(node) {
  const child = node.children.find(candidate => candidate.hasError);
  return child ? findDeepestError(child) : node;
}

const parser = new Parser();
parser.setLanguage(Swift);

const filePaths = process.argv.slice(2);
for (const filePath of filePaths) {
  const { rootNode } = parser.parse(fs.readFileSync(filePath, 'utf8'));
  if (rootNode.hasError) {
    const { row } = findDeepestError(rootNode).startPosition;
    console.error(`${filePath}:${row + 1}: syntax error`);
    process.exitCode = 1;
  }
}
console.log(`Parsed ${filePaths.length} Swift files`);
