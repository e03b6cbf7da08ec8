// Android stops backing an app up to the cloud once its data exceeds 25 MB, so photos and database
// snapshots are excluded from cloud backups. Device-to-device transfers have no such quota.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const XML_RESOURCES = {
  // Android 12 and later.
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="photos" />
    <exclude domain="file" path="SQLite/recovery" />
  </cloud-backup>
</data-extraction-rules>`,
  // Android 11 and earlier, where an exclusion applies to transfers too.
  full_backup_content: `<full-backup-content>
  <exclude domain="file" path="photos" />
  <exclude domain="file" path="SQLite/recovery" />
</full-backup-content>`,
};

function writeResources(config) {
  const outputDirectory = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, xml] of Object.entries(XML_RESOURCES)) {
    writeFileSync(
      join(outputDirectory, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return config;
}

function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  application.$['android:fullBackupContent'] = '@xml/full_backup_content';
  return config;
}

module.exports = function withAutoBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeResources]),
    addManifestAttributes,
  );
};
