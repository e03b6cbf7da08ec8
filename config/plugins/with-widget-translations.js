// Neither widget library localizes the names and descriptions in the system's widget picker.
const { join } = require('node:path');

const { AndroidConfig, withStringsXml, withXcodeProject, XML } = require('expo/config-plugins');

const addWidgetResource = require('./add-widget-resource');

const ANDROID_VALUES_DIRECTORIES = { en: 'values', zh: 'values-zh' };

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

function addIosStrings(config, { widgets, otherTexts }) {
  const texts = [
    ...widgets.flatMap(({ label, description }) => [label, description]),
    ...otherTexts,
  ];
  addWidgetResource(config, {
    fileName: 'Localizable.xcstrings',
    fileType: 'text.json.xcstrings',
    contents: JSON.stringify(buildStringCatalog(texts), null, 2),
  });
  config.modResults.addKnownRegion('"zh-Hans"');
  return config;
}

module.exports = function withWidgetTranslations(config, options) {
  return withXcodeProject(
    withStringsXml(config, (modConfig) => addAndroidStrings(modConfig, options)),
    (modConfig) => addIosStrings(modConfig, options),
  );
};
