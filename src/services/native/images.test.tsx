import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { images } from './images';

const { ImageView } = images;

function getImageProps() {
  return screen.UNSAFE_getByType(Image).props;
}

test('caches a remote image on disk by its URI, whatever the headers', () => {
  const source = { uri: 'https://example.com/a.jpg', headers: { Authorization: 'Bearer token' } };

  render(<ImageView source={source} contentFit="cover" />);

  expect(getImageProps()).toMatchObject({
    source: { ...source, cacheKey: source.uri },
    cachePolicy: 'memory-disk',
  });
});

test('does not copy a local file to the disk cache', () => {
  render(<ImageView source={{ uri: 'file:///a.jpg' }} contentFit="cover" />);

  expect(getImageProps().cachePolicy).toBe('memory');
});

test('clears the memory and disk caches', async () => {
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

  await images.clearCache();

  expect(clearMemoryCache).toHaveBeenCalled();
  expect(clearDiskCache).toHaveBeenCalled();
});
