import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { photoLibrary } from '../photo-library';
import { runOn } from './support';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const view = {};

beforeEach(() => {
  jest.clearAllMocks();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('on iOS', () => {
  beforeEach(() => {
    runOn('ios');
    captureRef.mockResolvedValue('/tmp/capture.png');
  });

  it('asks for write-only access', async () => {
    await photoLibrary.savePictureOf(view);

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });

  it('saves the bare path as a file URI', async () => {
    await photoLibrary.savePictureOf(view);

    expect(Asset.create).toHaveBeenCalledWith('file:///tmp/capture.png');
  });

  it('saves nothing after a refusal', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoLibrary.savePictureOf(view)).toBe('refused');
    expect(Asset.create).not.toHaveBeenCalled();
  });

  it('releases the capture by its own path, even when saving fails', async () => {
    Asset.create.mockRejectedValueOnce(new Error('Disk full'));

    await expect(photoLibrary.savePictureOf(view)).rejects.toThrow('Disk full');

    expect(releaseCapture).toHaveBeenCalledWith('/tmp/capture.png');
  });
});

describe('on Android', () => {
  function runOnApiLevel(level) {
    runOn('android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
    captureRef.mockResolvedValue('file:///cache/capture.png');
  }

  it('saves the file URI as it is', async () => {
    runOnApiLevel(36);

    await photoLibrary.savePictureOf(view);

    expect(Asset.create).toHaveBeenCalledWith('file:///cache/capture.png');
  });

  it('saves without a prompt from Android 11 on', async () => {
    runOnApiLevel(30);

    expect(await photoLibrary.savePictureOf(view)).toBe('saved');
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('asks for write access on Android 10', async () => {
    runOnApiLevel(29);

    await photoLibrary.savePictureOf(view);

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });
});
