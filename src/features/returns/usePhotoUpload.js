import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { changeFieldValue, describeError } from '../../utils';
import { useUploadPhoto } from './hooks';

// The server's limit. It refuses a larger body mid-upload, which can look like a lost connection.
const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;

/**
 * Takes or chooses a photo, uploads it at once, and puts its path in `photoPath` of `form`.
 * `notice` is `{tone, message}`; it never blocks the form, because the photo is optional.
 */
export function usePhotoUpload(form) {
  const { t } = useTranslation('returns');
  const { camera } = useServices();
  const [notice, setNotice] = useState(null);

  const setPhotoPath = (photoPath) => changeFieldValue(form, 'photoPath', photoPath);

  const write = useUploadPhoto({
    onSuccess: ({ photoPath }) => setPhotoPath(photoPath),
    onError: (error) => {
      if (!error.isRefusal) {
        return false;
      }
      const message = error.code === 'bodyTooLarge' ? t('photoTooLarge') : describeError(error);
      setNotice({ tone: 'error', message });
      return true;
    },
  });

  async function uploadFrom(pickPhoto) {
    setNotice(null);
    const { status, photo } = await pickPhoto();
    if (photo?.byteCount > MAX_PHOTO_BYTE_COUNT) {
      setNotice({ tone: 'error', message: t('photoTooLarge') });
    } else if (status === 'picked') {
      await write.send(photo);
    } else if (status !== 'cancelled') {
      setNotice({ tone: 'warning', message: t(`cameraProblems.${status}`) });
    }
  }

  return {
    write,
    notice,
    takePhoto: () => uploadFrom(camera.takePhoto),
    choosePhoto: () => uploadFrom(camera.choosePhoto),
    removePhoto: () => setPhotoPath(null),
  };
}
