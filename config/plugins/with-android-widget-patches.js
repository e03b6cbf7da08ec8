// react-native-android-widget has no settings for these fixes. Gradle compiles a patched copy of
// its Java sources, so node_modules stays unchanged.
const { cpSync, rmSync } = require('node:fs');
const { dirname, join } = require('node:path');

const {
  withAndroidManifest,
  withDangerousMod,
  withProjectBuildGradle,
} = require('expo/config-plugins');

const patchFile = require('./patch-file');

const LIBRARY = 'react-native-android-widget';
const COPY_DIRECTORY = `patched/${LIBRARY}`;

const PATCHES = {
  'RNWidgetImageProvider.java': [
    // Only a widget host may read the bitmaps: the default launcher, or a system app that binds widgets.
    [
      'if (!"r".equals(mode)) {',
      `Intent homeIntent = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
        ResolveInfo launcher = getContext().getPackageManager().resolveActivity(homeIntent, PackageManager.MATCH_DEFAULT_ONLY);
        boolean isLauncher = launcher != null && launcher.activityInfo.packageName.equals(getCallingPackage());
        boolean isSystemHost = getContext().checkCallingPermission(android.Manifest.permission.BIND_APPWIDGET) == PackageManager.PERMISSION_GRANTED;
        if (!isLauncher && !isSystemHost) {
            throw new FileNotFoundException(getCallingPackage() + " is not a widget host.");
        }

        $&`,
    ],
    [
      'import android.content.Context;',
      `$&
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;`,
    ],
    // A bitmap that cannot be written is a drawing error.
    [/e\.printStackTrace\(\);(?=\s+} finally)/, 'throw new IllegalStateException(e);'],
  ],
  'RNWidget.java': [
    // The launcher selects one of two drawings by its own orientation. `renderAndroidWidget` in
    // widgets/android/layout.tsx passes them as the root's children: portrait, then landscape.
    [
      /public void drawWidget\(int widgetId\)[^]*?config\.getMap\("dark"\);/,
      `private boolean isPortrait = true;

    public void drawWidget(int widgetId) throws Exception {
        RemoteViews portrait = drawOrientation(widgetId, true);
        RemoteViews landscape = drawOrientation(widgetId, false);
        AppWidgetManager.getInstance(appContext).updateAppWidget(widgetId, new RemoteViews(landscape, portrait));
    }

    private RemoteViews drawOrientation(int widgetId, boolean isPortrait) throws Exception {
        this.isPortrait = isPortrait;
        int childIndex = isPortrait ? 0 : 1;
        ReadableMap light = config.getMap("light").getArray("children").getMap(childIndex);
        ReadableMap dark = config.getMap("dark").getArray("children").getMap(childIndex);`,
    ],
    [
      /AppWidgetManager\.getInstance\(appContext\)\s+\.updateAppWidget\(widgetId, remoteWidgetView\);/,
      'return remoteWidgetView;',
    ],
    [/(getWidget(?:Width|Height)\(appContext, widgetId)\)/g, '$1, isPortrait)'],
    ['mode + ".png"', 'mode + (isPortrait ? "" : "_landscape") + ".png"'],
    // Two tap targets from one millisecond would share a request code, which cancels the first.
    ['(int) System.currentTimeMillis()', '(int) System.nanoTime()'],
  ],
  'RNWidgetUtil.java': [
    // The orientation becomes a parameter that defaults to portrait, whatever the app's own is.
    [
      /(public static int (\w+)\(Context context, int widgetId)\) {\s+boolean isPortrait = .*/g,
      `$1) {
        return $2(context, widgetId, true);
    }

    $1, boolean isPortrait) {`,
    ],
    [
      'widgetMap.putInt("width", getWidgetWidth(context, id));',
      `$&
            widgetMap.putInt("landscapeWidth", getWidgetWidth(context, id, false));
            widgetMap.putInt("landscapeHeight", getWidgetHeight(context, id, false));`,
    ],
    // Some launchers report no size. The declared minimum applies then.
    [
      'return AppWidgetManager.getInstance(context).getAppWidgetOptions(widgetId).getInt(key, 0);',
      `AppWidgetManager manager = AppWidgetManager.getInstance(context);
        int size = manager.getAppWidgetOptions(widgetId).getInt(key, 0);
        AppWidgetProviderInfo info = manager.getAppWidgetInfo(widgetId);
        if (size > 0 || info == null) return size;
        return (int) pxToDp(context, key.endsWith("Width") ? info.minWidth : info.minHeight);`,
    ],
    // getWidgetInfo reports the error of each widget's last drawing.
    [
      'public class RNWidgetUtil {',
      `$&
    static final java.util.Map<Integer, String> drawErrors = new java.util.concurrent.ConcurrentHashMap<>();
`,
    ],
    [
      'widgetMap.putInt("widgetId", id);',
      '$&\n            widgetMap.putString("drawError", drawErrors.get(id));',
    ],
  ],
  'AndroidWidgetModule.java': [
    [
      /(\.drawWidget\(\(int\) widgetId\);)(\s+} catch \(Exception e\) {)/,
      `$1
            RNWidgetUtil.drawErrors.remove((int) widgetId);$2
            RNWidgetUtil.drawErrors.put((int) widgetId, e.toString());`,
    ],
  ],
};

const SOURCE_OVERRIDE = `def widgetLibrary = project(':${LIBRARY}')
widgetLibrary.plugins.withId('com.android.library') {
  widgetLibrary.android.sourceSets.main.java.srcDirs = [rootProject.file('${COPY_DIRECTORY}')]
}

`;

function writePatchedSources(config) {
  const libraryRoot = dirname(require.resolve(`${LIBRARY}/package.json`));
  const copyRoot = join(config.modRequest.platformProjectRoot, COPY_DIRECTORY);
  rmSync(copyRoot, { recursive: true, force: true });
  cpSync(join(libraryRoot, 'android/src/main/java'), copyRoot, { recursive: true });
  for (const [fileName, replacements] of Object.entries(PATCHES)) {
    patchFile(join(copyRoot, 'com/reactnativeandroidwidget', fileName), replacements);
  }
  return config;
}

function overrideSources(config) {
  const { contents } = config.modResults;
  if (contents.includes(SOURCE_OVERRIDE)) return config;
  // Before the root plugins, which start to evaluate the subprojects.
  config.modResults.contents = contents.replace(/^apply plugin/m, `${SOURCE_OVERRIDE}$&`);
  return config;
}

/** From Android 11, the default launcher is visible only to an app that declares this query. */
function addLauncherQuery(config) {
  const { manifest } = config.modResults;
  const queries = manifest.queries ?? [];
  const category = 'android.intent.category.HOME';
  if (JSON.stringify(queries).includes(category)) return config;
  const intent = {
    action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
    category: [{ $: { 'android:name': category } }],
  };
  manifest.queries = [...queries, { intent: [intent] }];
  return config;
}

module.exports = function withAndroidWidgetPatches(config) {
  const withSources = withDangerousMod(config, ['android', writePatchedSources]);
  return withAndroidManifest(
    withProjectBuildGradle(withSources, overrideSources),
    addLauncherQuery,
  );
};
