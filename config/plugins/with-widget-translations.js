// Neither widget library localizes the names and descriptions in the system's widget picker.
const { writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, withStringsXml, withXcodeProject, XML } = require('expo/config-plugins');

const ANDROID_VALUES_DIRECTORIES = { en: 'values', zh: 'values-zh' };
const IOS_TARGET_NAME = 'ExpoWidgetsTarget';
const IOS_CATALOG_NAME = 'Localizable.xcstrings';

async function addAndroidStrings(config, { widgets }) {
  const resourceDirectory = join(config.modRequest.platformProjectRoot, 'app/src/main/res');
  const resources = widgets.flatMap((widget) =>
    ['label', 'description'].map((field) => ({
      name: `widget_${widget.name.toLowerCase()}_${field}`,
      text: widget[field],
    })),
  );
  for (const [language, directory] of Object.entries(ANDROID_VALUES_DIRECTORIES)) {
    const items = resources.map(({ name, text }) => ({ $: { name }, _: text[language] }));
    await XML.writeXMLAsync({
      path: join(resourceDirectory, directory, 'widget_strings.xml'),
      xml: { resources: { string: items } },
    });
  }
  // react-native-android-widget declares each description as untranslatable.
  for (const { name } of resources) AndroidConfig.Strings.removeStringItem(name, config.modResults);
  return config;
}

/** The generated Swift uses each English literal as a localization key. */
function buildStringCatalog(texts) {
  const strings = texts.map(({ en, zh }) => [
    en,
    {
      localizations: {
        en: { stringUnit: { state: 'translated', value: en } },
        'zh-Hans': { stringUnit: { state: 'translated', value: zh } },
      },
    },
  ]);
  return { version: '1.0', sourceLanguage: 'en', strings: Object.fromEntries(strings) };
}

function addIosStrings(config, { widgets, parameterLabels }) {
  const texts = [
    ...widgets.flatMap(({ label, description }) => [label, description]),
    ...parameterLabels,
  ];
  writeFileSync(
    join(config.modRequest.platformProjectRoot, IOS_TARGET_NAME, IOS_CATALOG_NAME),
    JSON.stringify(buildStringCatalog(texts), null, 2),
  );

  const project = config.modResults;
  if (project.hasFile(IOS_CATALOG_NAME)) return config;
  const targetId = project.findTargetKey(IOS_TARGET_NAME);
  const groupId = project.findPBXGroupKey({ name: IOS_TARGET_NAME });
  if (!targetId || !groupId) throw new Error(`The Xcode project has no ${IOS_TARGET_NAME}.`);

  const file = project.addFile(IOS_CATALOG_NAME, groupId, {
    lastKnownFileType: 'text.json.xcstrings',
  });
  // The xcode package serializes unset attributes as `undefined`, which would override the type.
  const fileReference = project.pbxFileReferenceSection()[file.fileRef];
  delete fileReference.explicitFileType;
  delete fileReference.fileEncoding;

  const buildFile = { ...file, uuid: project.generateUuid(), target: targetId };
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetId);
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
  project.addKnownRegion('"zh-Hans"');
  return config;
}

module.exports = function withWidgetTranslations(config, options) {
  return withXcodeProject(
    withStringsXml(config, (modConfig) => addAndroidStrings(modConfig, options)),
    (modConfig) => addIosStrings(modConfig, options),
  );
};
