import { createCodedError } from '../runtime/native-module';
import { formatColor, getTextContent, isText, listDescendants } from '../views/shadow-node';
import { decodeImage, encodeImage } from './image-file';

const IMAGE_VIEW = 'ViewManagerAdapter_ExpoImage';

const readImage = (disk, uri) => (disk.exists(uri) ? decodeImage(disk.read(uri)) : null);

/** expo-image's view, which reports whether its source could be decoded. */
function installImageView({ views, ...runtime }, disk) {
  function loadSource(node) {
    const uri = node.name === IMAGE_VIEW && node.props.source?.[0]?.uri;
    if (!uri) return;
    const isAsset = !uri.startsWith(disk.documentDirectory) && !uri.startsWith(disk.cacheDirectory);
    const image = isAsset ? node.props.source[0] : readImage(disk, uri);
    if (!image) return views.dispatchEvent(node, 'topError', { error: `Cannot decode ${uri}` });
    const source = { url: uri, width: image.width, height: image.height };
    views.dispatchEvent(node, 'topLoad', { cacheType: 'none', source });
    views.dispatchEvent(node, 'topDisplay');
  }

  views.on('mount', loadSource);
  views.on('update', ({ node, previous }) => {
    if (node.props.source !== previous.props.source) loadSource(node);
  });
  runtime.defineExpoModule('ExpoImage', { classes: { Image: {} }, absent: ['ViewPrototypes'] });
  runtime.defineExpoView('ExpoImage', {
    props: ['source'],
    events: ['onLoad', 'onDisplay', 'onError'],
  });
}

/** JPEG has no alpha channel, so a transparent `background` becomes `matte`. */
const encodeJpeg = (image, matte) =>
  encodeImage(image.background === 'transparent' ? { ...image, background: matte } : image);

/** `UIImage.jpegData` composites onto white. `Bitmap.compress` writes premultiplied colours. */
const DEFAULT_MATTES = { ios: 'white', android: 'black' };

/** expo-image-manipulator and modules/jpeg-encoder. A context keeps its transformations. */
function installManipulator(runtime, { disk, platform }, bitmaps) {
  const imageClass = {
    properties: { width: ({ width }) => width, height: ({ height }) => height },
    asyncFunctions: {
      saveAsync(image, { base64 } = {}) {
        const bytes = encodeJpeg(image, DEFAULT_MATTES[platform]);
        const uri = disk.writeCacheFile('ImageManipulator', 'jpg', bytes);
        const { width, height } = image;
        return { uri, width, height, base64: base64 ? bytes.toString('base64') : null };
      },
    },
  };
  const contextClass = {
    functions: {
      resize(context, { width, height }) {
        context.image &&= { ...context.image, width, height };
        return context.sharedObject;
      },
    },
    asyncFunctions: {
      renderAsync({ image, uri }) {
        if (!image) throw createCodedError('ERR_IMAGE_LOADING_FAILED', `Could not load ${uri}`);
        // A `UIImage` or `Bitmap` holds pixels only.
        const bitmap = { ...image, exif: undefined };
        bitmaps.push(bitmap);
        return runtime.createSharedObject('ImageRef', imageClass, bitmap);
      },
    },
  };
  runtime.defineExpoModule('ExpoImageManipulator', {
    functions: {
      manipulate(uri) {
        const context = { uri, image: readImage(disk, uri) };
        bitmaps.push(context);
        context.sharedObject = runtime.createSharedObject('Context', contextClass, context);
        return context.sharedObject;
      },
    },
  });
  runtime.defineExpoModule('JpegEncoder', {
    platform: 'android',
    asyncFunctions: {
      encodeToCacheFile: (image) =>
        disk.writeCacheFile('JpegEncoder', 'jpg', encodeJpeg(image, 'white')),
    },
  });
}

/** react-native-view-shot. A capture describes the text and photos of its view. */
function installViewShot({ views, ...runtime }, display) {
  function captureRef(tag, { result }) {
    if (result !== 'base64') throw new Error(`captureRef has no double for result "${result}".`);
    const view = views.getNode(tag);
    const { width, height } = views.getFrame(view);
    const nodes = listDescendants(view);
    return encodeImage({
      width: width * display.window.scale,
      height: height * display.window.scale,
      texts: nodes
        .filter(isText)
        .map((node) => ({ text: getTextContent(node), color: formatColor(node.props.color) })),
      photoUris: nodes.flatMap(({ name, props }) =>
        name === IMAGE_VIEW ? props.source[0].uri : [],
      ),
    }).toString('base64');
  }
  runtime.defineTurboModule('RNViewShot', { asyncFunctions: { captureRef } });
}

/** The libraries that draw, decode and capture images, and those that load fonts and assets. */
export function createImagesDouble(device) {
  const bitmaps = [];
  return {
    /** The native state of each manipulator context and rendered image. */
    bitmaps,
    install(runtime) {
      const loadedFonts = [];
      installImageView(runtime, device.disk);
      installManipulator(runtime, device, bitmaps);
      installViewShot(runtime, device.display);
      runtime.defineExpoModule('ExpoLinearGradient', { absent: ['ViewPrototypes'] });
      runtime.defineExpoView('ExpoLinearGradient', { props: ['colors'] });
      runtime.defineExpoModule('ExpoAsset', {
        asyncFunctions: {
          downloadAsync: (_url, hash, type) =>
            device.disk.write(`${device.disk.cacheDirectory}ExponentAsset-${hash}.${type}`, ''),
        },
      });
      runtime.defineExpoModule('ExpoFontUtils', {});
      runtime.defineExpoModule('ExpoFontLoader', {
        functions: { getLoadedFonts: () => loadedFonts },
        asyncFunctions: { loadAsync: (name) => void loadedFonts.push(name) },
      });
    },
  };
}
