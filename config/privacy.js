const { readFileSync } = require('node:fs');
const { join } = require('node:path');

const { withXcodeProject } = require('expo/config-plugins');

const addWidgetResource = require('./plugins/add-widget-resource');

const MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

// Apple's reason codes. The libraries declare these, except 1C8F.1: the widgets' app group.
const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

// The widget extension links the same libraries and needs its own manifest, which expo-widgets omits.
function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    const { platformProjectRoot, projectName } = modConfig.modRequest;
    addWidgetResource(modConfig, {
      fileName: MANIFEST_NAME,
      fileType: 'text.xml',
      contents: readFileSync(join(platformProjectRoot, projectName, MANIFEST_NAME)),
    });
    return modConfig;
  });
}

module.exports = {
  ios: {
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  // Mods run in reverse order, so app.config.js lists this file before the widgets.
  plugins: [withWidgetPrivacyManifest],
};
