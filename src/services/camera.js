import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// 2,048 pixels keep a label or a defect legible, far below the server's 10 MB limit.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  // Converts HEIC to JPEG, which the server can decode.
  assetRepresentationMode: 'compatible',
};

const STATUSES_BY_ERROR_CODE = { permission: 'denied', camera_unavailable: 'unavailable' };

/**
 * @typedef {object} PhotoResult
 * @property {'picked' | 'cancelled' | 'denied' | 'unavailable' | 'failed'} status
 * @property {{uri: string, name: string, type: string, file: object, byteCount?: number}} [photo]
 *   Present when `status` is `picked`. `file` is the value to append to a FormData.
 */

/** @returns {Promise<PhotoResult>} */
async function pickPhoto(launchPicker) {
  const response = await launchPicker(PICKER_OPTIONS).catch(() => ({ errorCode: 'others' }));
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    return { status: STATUSES_BY_ERROR_CODE[response.errorCode] ?? 'failed' };
  }
  const file = {
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    type: asset.type ?? 'image/jpeg',
  };
  return { status: 'picked', photo: { ...file, file, byteCount: asset.fileSize } };
}

// Android needs no runtime permission as long as AndroidManifest.xml does not declare CAMERA.
export const camera = {
  takePhoto: () => pickPhoto(launchCamera),
  choosePhoto: () => pickPhoto(launchImageLibrary),
};
