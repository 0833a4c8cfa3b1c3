import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { camera } from './camera';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/pump.png', fileName: 'pump.png', type: 'image/png' };

it('returns the photo with the value that FormData uploads', async () => {
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  const file = { uri: 'file:///cache/pump.png', name: 'pump.png', type: 'image/png' };

  expect(await camera.takePhoto()).toEqual({ status: 'picked', photo: { ...file, file } });
});

it('chooses an existing photo from the library', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, uri: 'file:///cache/old.png' }] });

  expect((await camera.choosePhoto()).photo.uri).toBe('file:///cache/old.png');
});

it('asks the picker to downscale the photo', async () => {
  launchCamera.mockResolvedValue({ assets: [ASSET] });

  await camera.takePhoto();

  expect(launchCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048 }),
  );
});

it('treats a photo with no name or type as a JPEG', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: ASSET.uri }] });

  expect((await camera.takePhoto()).photo).toMatchObject({ name: 'photo.jpg', type: 'image/jpeg' });
});

it.each([
  ['cancelled', { didCancel: true }],
  ['denied', { errorCode: 'permission' }],
  ['unavailable', { errorCode: 'camera_unavailable' }],
  ['failed', { errorCode: 'others' }],
  ['failed', { assets: [] }],
])('reports %s for the response %j', async (status, response) => {
  launchCamera.mockResolvedValue(response);

  expect(await camera.takePhoto()).toEqual({ status });
});

it('reports failed when the picker rejects', async () => {
  launchCamera.mockRejectedValue(new Error('No current activity'));

  expect(await camera.takePhoto()).toEqual({ status: 'failed' });
});
