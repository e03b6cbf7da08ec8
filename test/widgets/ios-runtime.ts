import { resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { build } from 'esbuild';

const BUNDLE_DIRECTORY = resolve('node_modules/expo-widgets/bundle');

// The substitutions in expo-widgets' metro.config.js. Its own build script writes to node_modules.
const STUB_NAMES = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

const STUB_PLUGIN = {
  name: 'expo-widgets-stubs',
  setup(builder) {
    builder.onResolve({ filter: /^(expo|react)/ }, ({ path }) =>
      path in STUB_NAMES
        ? { path: `${BUNDLE_DIRECTORY}/${STUB_NAMES[path]}.ts` }
        : { path, namespace: 'empty' },
    );
    builder.onLoad({ filter: /./, namespace: 'empty' }, () => ({
      contents: 'module.exports = {}',
    }));
    // As in Metro, importing a name that a stub lacks yields undefined rather than a build error.
    builder.onLoad({ filter: /-stub\.ts$/ }, async ({ path }) => {
      const { outputFiles } = await build({
        entryPoints: [path],
        format: 'cjs',
        write: false,
        logLevel: 'error',
      });
      return { contents: outputFiles[0].text };
    });
  },
};

/** Loads the JavaScript runtime of the widget extension into an isolated context. */
export async function loadIosRuntime() {
  const { outputFiles } = await build({
    entryPoints: [`${BUNDLE_DIRECTORY}/index.ts`],
    bundle: true,
    write: false,
    jsx: 'automatic',
    logLevel: 'error',
    define: { __DEV__: 'false' },
    plugins: [STUB_PLUGIN],
  });
  const context = createContext({});
  runInContext(outputFiles[0].text, context);
  return {
    renderLayout(layout, props, environment) {
      context.__expoWidgetLayout = runInContext(`(${layout})`, context);
      return context.__expoWidgetRender(props, environment);
    },
    pressButton(layout, props, environment, now) {
      runInContext(`Date.now = () => ${now}`, context);
      context.__expoWidgetLayout = runInContext(`(${layout})`, context);
      return context.__expoWidgetHandlePress(props, environment);
    },
  };
}
