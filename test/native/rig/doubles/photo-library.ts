import { createCodedError } from '../runtime/native-module';
import { decodeImage, encodeImage } from './image-file';

const ANDROID_MAX_LIMIT = 100;

/** expo-image-picker and expo-media-library. */
export function createPhotoLibraryDouble({ disk, lifecycle, platform }) {
  function copySelection({ allowsMultipleSelection, selectionLimit, exif }) {
    if (!photoLibrary.canFetch) throw createCodedError('ERR_FAILED_TO_READ_IMAGE', 'No data.');
    if (platform === 'android' && selectionLimit > ANDROID_MAX_LIMIT) {
      throw createCodedError(
        'ERR_UNEXPECTED',
        'Max items must be less or equals MediaStore.getPickImagesMaxLimit()',
      );
    }
    const systemLimit = platform === 'android' ? ANDROID_MAX_LIMIT : Infinity;
    const limit = allowsMultipleSelection ? selectionLimit || systemLimit : 1;
    const assets = photoLibrary.selection.slice(0, limit).map((description) => {
      const image = encodeImage(description);
      const { width, height } = decodeImage(image);
      // The picker copies a file without decoding it.
      const bytes = description.isTruncated ? image.subarray(0, -1) : image;
      const { providerUri } = photoLibrary;
      const uri = providerUri
        ? disk.write(providerUri, bytes)
        : disk.writeCacheFile('ImagePicker', 'heic', bytes);
      const { fileName = null } = description;
      return { uri, width, height, fileName, exif: exif ? { ...description.exif } : null };
    });
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  }

  function takePendingResult() {
    if (!photoLibrary.hasPendingResult) return null;
    photoLibrary.hasPendingResult = false;
    return copySelection({ allowsMultipleSelection: true, selectionLimit: 0, exif: true });
  }

  function requestPermission(writeOnly) {
    photoLibrary.permissionRequests.push({ writeOnly });
    return { granted: photoLibrary.canSave };
  }

  function saveImage(uri) {
    if (platform === 'ios' && !photoLibrary.canSave) throw createCodedError('ERR_PERMISSIONS');
    photoLibrary.savedImages.push(decodeImage(disk.read(uri)));
  }

  const photoLibrary = {
    /** Descriptions of the photos that the user picks. None means that the user cancels. */
    selection: [],
    /** The picker closes first, and fetches the originals afterwards. */
    fetchDelayMs: 0,
    canFetch: true,
    /** Android returns the provider's own URI, not a copy, for a file of unknown type. */
    providerUri: null,
    /** Android only: the `selection` was made while the app's process was dead. */
    hasPendingResult: false,
    canSave: true,
    /** The `{ writeOnly }` of each permission request. */
    permissionRequests: [],
    savedImages: [],
    install(runtime) {
      runtime.defineExpoModule('ExponentImagePicker', {
        asyncFunctions: {
          launchImageLibraryAsync: (options) =>
            lifecycle.presentSystemSheet(() => copySelection(options), {
              resultDelayMs: photoLibrary.fetchDelayMs,
              usesResultRegistry: true,
            }),
          ...(platform === 'android' && { getPendingResultAsync: takePendingResult }),
        },
        absent: ['getPendingResultAsync'],
      });
      runtime.defineExpoModule('ExpoMediaLibraryNext', {
        classes: {
          Query: {},
          Album: {},
          Asset: { statics: { asyncFunctions: { create: saveImage } } },
        },
        asyncFunctions: { requestPermissionsAsync: requestPermission },
      });
    },
  };
  return photoLibrary;
}
