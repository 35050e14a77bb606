// Readers of the native projects' files. Paths are relative to the workspace.
import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

const GENERATED_DIRECTORIES = /^(\..+|build|Pods|xcuserdata)$/;

function resolvePath(filePath) {
  return path.resolve(import.meta.dirname, '../..', filePath);
}

export function readText(filePath) {
  return fs.readFileSync(resolvePath(filePath), 'utf8');
}

export function listFiles(directory, pattern) {
  return fs
    .readdirSync(resolvePath(directory), { withFileTypes: true })
    .filter(entry => !GENERATED_DIRECTORIES.test(entry.name))
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(entryPath, pattern) : entryPath;
    })
    .filter(filePath => pattern.test(filePath));
}

export function listMissingFiles(filePaths) {
  return filePaths.filter(filePath => !fs.existsSync(resolvePath(filePath)));
}

/** Returns the first capture group of each match of `pattern` in the files. */
export function listMatches(filePaths, pattern) {
  return filePaths.flatMap(filePath =>
    [...readText(filePath).matchAll(pattern)].map(match => match[1])
  );
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

/** Throws if the file is malformed. Elements are arrays, and attributes lose their namespace. */
export function readXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(filePath), true);
}
