import path from 'node:path';
import { project } from 'xcode';
import { resolvePath } from './projectFiles';

/** The union of the fields that the tests read from the project's objects. */
interface ProjectObject {
  isa: string;
  path?: string;
  fileRef: string;
  children?: Reference[];
  files: Reference[];
  buildPhases: Reference[];
  buildConfigurations: Reference[];
  buildConfigurationList: string;
  buildSettings: Record<string, string | number>;
  baseConfigurationReference: string;
  shellScript?: string;
}

interface Reference {
  value: string;
  comment: string;
}

/** The parser keeps the quotes and escapes of a quoted string. */
function removeQuotes(text: string): string {
  return text.startsWith('"') ? JSON.parse(text) : text;
}

export function readXcodeProject() {
  const filePath = resolvePath('ios/Waypost.xcodeproj/project.pbxproj');
  const { objects } = project(filePath).parseSync().hash.project;
  const objectsById: Record<string, ProjectObject> = Object.assign(
    {},
    ...Object.values(objects),
  );

  function getObject(id: string): ProjectObject {
    const object = objectsById[id];
    if (!object) {
      throw new Error(`project.pbxproj has no object with id ${id}`);
    }
    return object;
  }

  function findObject(isa: string): ProjectObject {
    const ids = Object.keys(objectsById);
    return getObject(ids.find(id => getObject(id).isa === isa) ?? isa);
  }

  /** Joins the paths of the object's enclosing groups. */
  function getFilePath(id: string): string {
    const parentId = Object.keys(objectsById).find(groupId =>
      getObject(groupId).children?.some(child => child.value === id),
    );
    return path.resolve(
      parentId ? getFilePath(parentId) : resolvePath('ios'),
      removeQuotes(getObject(id).path ?? ''),
    );
  }

  const listConfigurations = (owner: ProjectObject) =>
    getObject(owner.buildConfigurationList).buildConfigurations.map(
      ({ value }) => getObject(value),
    );
  const target = findObject('PBXNativeTarget');

  return {
    resourcePaths: findObject('PBXResourcesBuildPhase').files.map(({ value }) =>
      getFilePath(getObject(value).fileRef),
    ),
    buildPhases: target.buildPhases.map(({ value, comment }) => ({
      name: comment,
      script: removeQuotes(getObject(value).shellScript ?? ''),
    })),
    targetSettings: listConfigurations(target).map(
      configuration => configuration.buildSettings,
    ),
    projectXcconfigPaths: listConfigurations(findObject('PBXProject')).map(
      configuration => getFilePath(configuration.baseConfigurationReference),
    ),
  };
}
