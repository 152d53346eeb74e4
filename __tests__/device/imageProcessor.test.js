import {CACHE_DIRECTORY, nativeResizer} from './support/nativeModules';
import './support/nitroModules';

import {Images} from 'react-native-nitro-image';

import {imageProcessor} from '../../src/device/imageProcessor';

const CROP_OPTIONS = {
  sourcePath: '/a.jpg',
  x: 10,
  y: 20,
  width: 300,
  height: 200,
  quality: 80,
};

function loadMockImage() {
  const cropped = {width: 300, height: 200, saveToFileAsync: jest.fn()};
  const source = {cropAsync: jest.fn().mockResolvedValue(cropped)};
  Images.loadFromFileAsync.mockResolvedValue(source);
  return {source, cropped};
}

test('resizeImage scales a file URI down only and strips metadata', async () => {
  nativeResizer.createResizedImage.mockResolvedValue({
    path: '/b.jpg',
    uri: 'file:///b.jpg',
    width: 1200,
    height: 1600,
  });
  const result = await imageProcessor.resizeImage({
    sourcePath: '/a.jpg',
    maxEdge: 1600,
    quality: 80,
    rotation: 90,
  });
  expect(result).toEqual({path: '/b.jpg', width: 1200, height: 1600});
  expect(nativeResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///a.jpg',
    1600,
    1600,
    'JPEG',
    80,
    'contain',
    true,
    90,
    null,
    false,
  );
});

test('cropImage passes the corners of the rectangle', async () => {
  const {source} = loadMockImage();
  await imageProcessor.cropImage(CROP_OPTIONS);
  expect(source.cropAsync).toHaveBeenCalledWith(10, 20, 310, 220);
});

test('cropImage writes a JPEG under the cache directory', async () => {
  const {cropped} = loadMockImage();
  const {path} = await imageProcessor.cropImage(CROP_OPTIONS);
  expect(path.startsWith(`${CACHE_DIRECTORY}/`)).toBe(true);
  expect(cropped.saveToFileAsync).toHaveBeenCalledWith(path, 'jpg', 80);
});
