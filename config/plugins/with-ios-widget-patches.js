// Connects the Swift that expo-widgets generates to widgets/ios/WidgetSupport.swift.
const { appendFileSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const { withXcodeProject } = require('expo/config-plugins');

const patchFile = require('./patch-file');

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

// Each prebuild regenerates the sources in a dangerous mod, which runs before this one.
module.exports = function withIosWidgetPatches(config, { widgets }) {
  return withXcodeProject(config, (modConfig) => patchSources(modConfig, widgets));
};
