import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { APP_URL_PREFIX } from '@fobless/shared';
import { describe, expect, it } from 'vitest';
import { codegenConfig } from '../../package.json';
import {
  listFiles,
  listMatches,
  listMissingFiles,
  readPlist,
  readText,
  readXml,
} from './nativeFiles';

const PROJECT_PATH = 'ios/Fobless.xcodeproj/project.pbxproj';

const { objects, rootObject } = parse(readText(PROJECT_PATH));
const project = objects[rootObject];
const infoPlist = readPlist('ios/Fobless/Info.plist');

/** Returns `[id, path]` for the object and its descendants, without build products and pods. */
function listPathEntries(objectId, parentPath) {
  const { path: ownPath = '', sourceTree, children = [] } = objects[objectId];
  if (sourceTree !== '<group>' || ownPath === 'Pods') {
    return [];
  }
  const objectPath = path.posix.join(parentPath, ownPath);
  return [
    [objectId, objectPath],
    ...children.flatMap(childId => listPathEntries(childId, objectPath)),
  ];
}

const pathsById = new Map(listPathEntries(project.mainGroup, 'ios'));

function listBuildFileIds(targetName, phaseType) {
  return project.targets
    .map(targetId => objects[targetId])
    .find(target => target.name === targetName)
    .buildPhases.map(phaseId => objects[phaseId])
    .find(phase => phase.isa === phaseType)
    .files.map(buildFileId => objects[buildFileId].fileRef);
}

function listBuildPaths(targetName, phaseType) {
  return listBuildFileIds(targetName, phaseType)
    .flatMap(fileId => objects[fileId].children ?? fileId)
    .map(fileId => pathsById.get(fileId))
    .sort();
}

function listTargetFiles(targetName, pattern) {
  return [
    ...listFiles(`ios/${targetName}`, pattern),
    ...listFiles('ios/Companion', pattern),
  ].sort();
}

describe('the Xcode project', () => {
  it('defines every object that it refers to', () => {
    const objectIds = listMatches([PROJECT_PATH], /\b([\dA-F]{24})\b/g);

    expect(objectIds.filter(objectId => !objects[objectId])).toEqual([]);
  });

  it('names only files that exist', () => {
    expect(listMissingFiles([...pathsById.values()])).toEqual([]);
  });

  it.each(['Fobless', 'FoblessWatch'])(
    'compiles every source file of %s',
    targetName => {
      expect(listBuildPaths(targetName, 'PBXSourcesBuildPhase')).toEqual(
        listTargetFiles(targetName, /\.(swift|mm?)$/)
      );
    }
  );

  it.each(['Fobless', 'FoblessWatch'])(
    'copies every translation of %s',
    targetName => {
      expect(listBuildPaths(targetName, 'PBXResourcesBuildPhase')).toEqual(
        expect.arrayContaining(listTargetFiles(targetName, /\.strings$/))
      );
    }
  );

  it('embeds the watch app in the phone app', () => {
    const [fileId] = listBuildFileIds('Fobless', 'PBXCopyFilesBuildPhase');

    expect(objects[fileId].path).toBe('FoblessWatch.app');
  });

  it('has every image that an asset catalog names', () => {
    const imagePaths = listFiles('ios', /Contents\.json$/).flatMap(filePath =>
      (JSON.parse(readText(filePath)).images ?? []).map(image =>
        path.join(filePath, '..', image.filename)
      )
    );

    expect(listMissingFiles(imagePaths)).toEqual([]);
  });

  it('implements every module that codegenConfig names', () => {
    expect(
      listMatches(listFiles('ios', /\.mm$/), /@implementation (\w+)/g)
    ).toEqual(Object.values(codegenConfig.ios.modulesProvider));
  });
});

describe('the property lists', () => {
  it.each(listFiles('ios', /\.(plist|entitlements|xcprivacy)$/))(
    'parses %s',
    filePath => {
      expect(readXml(filePath).plist).toHaveLength(1);
    }
  );

  it('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('registers the URL scheme that the server links to', () => {
    const [scheme] = infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes;

    expect(`${scheme}://`).toBe(APP_URL_PREFIX);
  });

  it('runs only Bluetooth in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['bluetooth-central']);
  });
});
