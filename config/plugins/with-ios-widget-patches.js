// Connects the Swift that expo-widgets generates to widgets/ios/WidgetSupport.swift, and has Xcode
// compile a patched copy of one library source, so node_modules stays unchanged.
const { appendFileSync, cpSync, readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { withPodfile, withXcodeProject } = require('expo/config-plugins');

const patchFile = require('./patch-file');

const FACTORY_FILE = 'LiveActivityFactory.swift';
const FACTORY_COPY = `patched/expo-widgets/${FACTORY_FILE}`;

// An ended Live Activity stays on the lock screen. getInstances must list it for us to dismiss it.
const FACTORY_PATCHES = [
  [/\/\/ A stale activity is still visible.*/, '// Stale and ended activities are still visible.'],
  ['$0.activityState == .stale', '$& || $$0.activityState == .ended'],
];

const SOURCE_OVERRIDE = `
    factory_file = installer.pods_project.pod_group('ExpoWidgets').recursive_children
      .find { |file| file.display_name == '${FACTORY_FILE}' }
    factory_file.source_tree = 'SOURCE_ROOT' # ios/Pods
    factory_file.path = '../${FACTORY_COPY}'`;

const STATIC_WIDGET_PATCHES = [
  ['WidgetsTimelineProvider(name: name)', 'CurrentEntriesProvider(base: $&)'],
  ['WidgetsEntryView(entry: entry)', 'if entry.props == nil { FirstLaunchView() } else { $& }'],
];

function listConfigurableWidgetPatches(name) {
  return [
    [
      /Timeline<\w+>\(entries: entries, policy: \.atEnd\)/,
      'makeTimeline(entries, placeholder: placeholder(in: context))',
    ],
    ['entries.first', 'selectCurrentEntries(entries).first'],
    [/WidgetsDynamicView\(.*createRedBox.*/, 'FirstLaunchView()'],
    [
      /default: ""\)\s+var titleQuery: String/,
      `optionsProvider: ${name}Options())\n  var titleQuery: String?`,
    ],
    [
      '// AppIntent',
      `struct ${name}Options: DynamicOptionsProvider {
  func results() async throws -> IntentItemCollection<String> {
    let items = readChoices("${name}").map { choice -> IntentItem<String> in
      // Interpolated, so that a title is never read as a localization key or a format string.
      let label = choice["label"] ?? ""
      return IntentItem(choice["id"] ?? "", title: "\\(label)")
    }
    return IntentItemCollection(sections: [IntentItemSection(items: items)])
  }
}

$&`,
    ],
    [
      'entry.configuration.titleQuery',
      `$& ?? "",\n      "choiceJson": findChoiceJson("${name}", query: $&)`,
    ],
  ];
}

function patchSources(config, widgets) {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  const targetRoot = join(platformProjectRoot, 'ExpoWidgetsTarget');
  const support = readFileSync(join(projectRoot, 'widgets/ios/WidgetSupport.swift'), 'utf8');
  appendFileSync(join(targetRoot, 'index.swift'), `\n\n${support}`);
  for (const { name, hasSmallSize } of widgets) {
    const patches = hasSmallSize ? listConfigurableWidgetPatches(name) : STATIC_WIDGET_PATCHES;
    patchFile(join(targetRoot, `${name}.swift`), patches);
  }
  return config;
}

function overrideActivityFactory(config) {
  const libraryRoot = dirname(require.resolve('expo-widgets/package.json'));
  const copyPath = join(config.modRequest.platformProjectRoot, FACTORY_COPY);
  cpSync(join(libraryRoot, 'ios', FACTORY_FILE), copyPath);
  patchFile(copyPath, FACTORY_PATCHES);
  const { contents } = config.modResults;
  if (contents.includes(SOURCE_OVERRIDE)) return config;
  config.modResults.contents = contents.replace(
    'post_install do |installer|',
    `$&${SOURCE_OVERRIDE}`,
  );
  return config;
}

// Each prebuild regenerates the sources in a dangerous mod, which runs before this one.
module.exports = function withIosWidgetPatches(config, { widgets }) {
  const withFactory = withPodfile(config, overrideActivityFactory);
  return withXcodeProject(withFactory, (modConfig) => patchSources(modConfig, widgets));
};
