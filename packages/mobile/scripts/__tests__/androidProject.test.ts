import path from 'node:path';
import { APP_URL_PREFIX } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import {
  listFiles,
  listMatches,
  listMissingFiles,
  readXml,
} from './nativeFiles';

const RESOURCE_REFERENCE =
  /(?:@|(?<!android\.)R\.)((?:color|drawable|layout|mipmap|string|style|xml)[./]\w+)/g;

function readApplication(moduleName) {
  const manifestPath = `android/${moduleName}/src/main/AndroidManifest.xml`;
  return readXml(manifestPath).manifest[0].application[0];
}

function listComponents(moduleName) {
  const { activity = [], service = [] } = readApplication(moduleName);
  return [...activity, ...service];
}

/** Returns the module's resources as `type/name`. */
function listResources(moduleName) {
  return listFiles(`android/${moduleName}/src/main/res`, /\.xml$/).flatMap(
    filePath => {
      const [type] = path.basename(path.dirname(filePath)).split('-');
      if (type !== 'values') {
        return `${type}/${path.basename(filePath, '.xml')}`;
      }
      const [resources] = readXml(filePath).resources;
      return ['color', 'string', 'style'].flatMap(valueType =>
        (resources[valueType] ?? []).map(({ name }) => `${valueType}/${name}`)
      );
    }
  );
}

describe('the Gradle project', () => {
  it('has only well-formed XML', () => {
    for (const filePath of listFiles('android', /\.xml$/)) {
      expect(() => readXml(filePath), filePath).not.toThrow();
    }
  });

  it('names only paths in node_modules that exist', () => {
    const gradleFiles = listFiles('android', /\.gradle$/);
    const filePaths = [
      ...listMatches(gradleFiles, /"([./]+node_modules[^"]*)"/g).map(
        relativePath => `android/${relativePath}`
      ),
      ...listMatches(gradleFiles, /\$nodeModules\/([^"%]+)/g).map(
        relativePath => `../../node_modules/${relativePath}`
      ),
    ];

    expect(listMissingFiles(filePaths)).toEqual([]);
  });
});

describe.each([
  ['app', 'com/fobless'],
  ['wear', 'com/fobless/wear'],
])('the %s module', (moduleName, packagePath) => {
  it('has a class for each of its components', () => {
    const classPaths = listComponents(moduleName)
      .filter(({ name }) => name.startsWith('.'))
      .map(({ name }) => packagePath + name.replaceAll('.', '/'))
      .map(classPath => `android/${moduleName}/src/main/java/${classPath}.kt`);

    expect(listMissingFiles(classPaths)).toEqual([]);
  });

  it('defines every resource that it refers to', () => {
    const moduleNames = [moduleName, 'companion'];
    const resources = moduleNames.flatMap(listResources);
    const sourcePaths = moduleNames.flatMap(name =>
      listFiles(`android/${name}/src`, /\.(kt|xml)$/)
    );

    const missingResources = listMatches(sourcePaths, RESOURCE_REFERENCE)
      .map(reference => reference.replace('.', '/'))
      .filter(reference => !resources.includes(reference))
      // AppCompat defines the resources with this prefix.
      .filter(reference => !reference.includes('/abc_'));

    expect(missingResources).toEqual([]);
  });

  it('defines its label itself, so that no library can override it', () => {
    const { label } = readApplication(moduleName);

    expect(listResources(moduleName)).toContain(label.replace('@', ''));
  });

  it('exports only its main activity', () => {
    const exportedNames = listComponents(moduleName)
      .filter(component => component.exported !== 'false')
      .map(component => component.name);

    expect(exportedNames).toEqual(['.MainActivity']);
  });

  it('is excluded from backups', () => {
    expect(readApplication(moduleName).allowBackup).toBe('false');
  });

  it('leaves cleartext traffic to the build type', () => {
    expect(readApplication(moduleName).usesCleartextTraffic).toBe(
      '${usesCleartextTraffic}'
    );
  });
});

describe('the main activity', () => {
  it("opens the app's scheme and the server's links", () => {
    const [mainActivity] = readApplication('app').activity;

    const urlPrefixes = mainActivity['intent-filter']
      .flatMap(filter => filter.data ?? [])
      .map(
        ({ scheme, host = '', pathPrefix = '' }) =>
          `${scheme}://${host}${pathPrefix}`
      );

    expect(urlPrefixes).toEqual([APP_URL_PREFIX, 'https://${linkHost}/link/']);
  });
});
