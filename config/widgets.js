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
      en: 'Check in with one tap.',
      zh: '轻点一下即可打卡。',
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

const TITLE_QUERY_LABEL = { en: 'Show', zh: '显示' };
const FIRST_LAUNCH_MESSAGE = { en: 'Open the app to get started', zh: '打开应用即可开始' };

const ANDROID_FONT_PATHS = ['400Regular', '600SemiBold', '700Bold'].map(
  (weight) => `./node_modules/@expo-google-fonts/figtree/${weight}/Figtree_${weight}.ttf`,
);

const ICON_FONT_PATH =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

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
        // Holds an item's id. Renaming it would reset the widgets configured in version 1.0.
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

module.exports = {
  // Mods run in reverse order, so the first two see what the libraries generate.
  plugins: [
    ['./config/plugins/with-ios-widget-patches', { widgets: WIDGETS }],
    [
      './config/plugins/with-widget-translations',
      { widgets: WIDGETS, otherTexts: [TITLE_QUERY_LABEL, FIRST_LAUNCH_MESSAGE] },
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
      { fonts: [...ANDROID_FONT_PATHS, ICON_FONT_PATH], widgets: WIDGETS.map(buildAndroidWidget) },
    ],
    './config/plugins/with-android-widget-patches',
    './modules/widget-alarm/app.plugin.js',
  ],
};
