const { withInfoPlist } = require('expo/config-plugins');

const { ios } = require('./base');

// The system's widget picker shows this text, so it is compiled into the native projects.
const WIDGETS = [
  {
    name: 'DaysWidget',
    label: { en: 'Days', zh: '日子' },
    description: {
      en: 'Count the days to and since your dates.',
      zh: '查看重要日子还有或已过多少天。',
    },
    hasSmallSize: true,
    lockScreenFamilies: ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'],
  },
  {
    name: 'MomentsWidget',
    label: { en: 'Moments', zh: '时刻' },
    description: { en: 'Keep your next moments in sight.', zh: '随时查看即将到来的时刻。' },
    hasSmallSize: true,
  },
  {
    name: 'GoalsWidget',
    label: { en: 'Goals', zh: '目标' },
    description: {
      en: 'See your streaks and what is left today.',
      zh: '查看连续天数和今日待打卡的目标。',
    },
    hasSmallSize: true,
  },
  {
    name: 'OverviewWidget',
    label: { en: 'All Overview', zh: '全部总览' },
    description: {
      en: 'Every upcoming day, moment and goal.',
      zh: '一览即将到来的日子、时刻和目标。',
    },
    hasSmallSize: false,
  },
];

const TITLE_QUERY_LABEL = { en: 'Title contains', zh: '标题包含' };

const ANDROID_FONT_PATHS = ['400Regular', '600SemiBold', '700Bold'].map(
  (weight) => `./node_modules/@expo-google-fonts/figtree/${weight}/Figtree_${weight}.ttf`,
);

function buildIosWidget({ name, label, description, hasSmallSize, lockScreenFamilies = [] }) {
  const listWidget = {
    name,
    displayName: label.en,
    description: description.en,
    ios: { supportedFamilies: ['systemMedium', 'systemLarge'], contentMarginsDisabled: true },
  };
  if (!hasSmallSize) return listWidget;
  return {
    ...listWidget,
    ios: {
      ...listWidget.ios,
      supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge', ...lockScreenFamilies],
      configuration: {
        title: label.en,
        parameters: { titleQuery: { title: TITLE_QUERY_LABEL.en, type: 'string', default: '' } },
      },
    },
  };
}

function buildAndroidWidget({ name, description, hasSmallSize }) {
  return {
    name,
    label: `@string/widget_${name.toLowerCase()}_label`,
    description: description.en,
    previewImage: `./assets/widget-previews/${name}.png`,
    resizeMode: 'horizontal|vertical',
    minHeight: '110dp',
    ...(hasSmallSize
      ? {
          minWidth: '110dp',
          targetCellWidth: 2,
          targetCellHeight: 2,
          widgetFeatures: 'reconfigurable',
        }
      : { minWidth: '250dp', targetCellWidth: 4, targetCellHeight: 3 }),
  };
}

// expo-widgets always declares Live Activities, and the app has none.
function withoutLiveActivities(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
}

module.exports = {
  // Mods run in reverse order, so the first two see what the libraries generate.
  plugins: [
    withoutLiveActivities,
    [
      './config/plugins/with-widget-translations',
      { widgets: WIDGETS, parameterLabels: [TITLE_QUERY_LABEL] },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${ios.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${ios.bundleIdentifier}`,
        widgets: WIDGETS.map(buildIosWidget),
      },
    ],
    [
      'react-native-android-widget',
      { fonts: ANDROID_FONT_PATHS, widgets: WIDGETS.map(buildAndroidWidget) },
    ],
    './modules/widget-alarm/app.plugin.js',
  ],
};
