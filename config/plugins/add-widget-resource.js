const { writeFileSync } = require('node:fs');
const { join } = require('node:path');

const TARGET_NAME = 'ExpoWidgetsTarget';

/** Adds a file to the widget extension's bundle. `config` comes from `withXcodeProject`. */
module.exports = function addWidgetResource(config, { fileName, fileType, contents }) {
  writeFileSync(join(config.modRequest.platformProjectRoot, TARGET_NAME, fileName), contents);

  const project = config.modResults;
  if (project.hasFile(fileName)) return;
  const targetId = project.findTargetKey(TARGET_NAME);
  const groupId = project.findPBXGroupKey({ name: TARGET_NAME });
  if (!targetId || !groupId) throw new Error(`The Xcode project has no ${TARGET_NAME}.`);

  const file = project.addFile(fileName, groupId, { lastKnownFileType: fileType });
  // The xcode package serializes unset attributes as `undefined`, which would override the type.
  const fileReference = project.pbxFileReferenceSection()[file.fileRef];
  delete fileReference.explicitFileType;
  delete fileReference.fileEncoding;

  if (!project.buildPhase('Resources', targetId)) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId);
  }
  const buildFile = { ...file, uuid: project.generateUuid(), target: targetId };
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
};
