import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { renderWithProviders } from '../../../dev/testing/render';
import { BaseMap, ClusteredPhotoMap, RouteMap } from '.';

const CASINO = { id: 'casino', title: 'Casino', photoPath: null, lat: 43.7392, lng: 7.4281 };
const PALACE = { id: 'palace', title: 'Palace', photoPath: null, lat: 43.7311, lng: 7.4203 };
const REGION_CAMERA = { center: CASINO, zoom: 8 };

test('pressing a pin reports its item', async () => {
  const onItemPress = jest.fn();
  await renderWithProviders(
    <ClusteredPhotoMap
      isInteractive
      camera={REGION_CAMERA}
      items={[CASINO]}
      onItemPress={onItemPress}
    />,
  );

  await pressButton('Casino');

  expect(onItemPress).toHaveBeenCalledWith(CASINO);
});

test('pressing a cluster zooms in until it splits', async () => {
  await renderWithProviders(
    <ClusteredPhotoMap isInteractive camera={REGION_CAMERA} items={[CASINO, PALACE]} />,
  );

  await pressButton('Casino and 1 more');

  expect(await screen.findByRole('button', { name: 'Palace' })).toBeOnTheScreen();
});

test('pressing a cluster that cannot split reports its members', async () => {
  const items = [CASINO, { ...CASINO, id: 'fountain' }];
  const onClusterPress = jest.fn();
  await renderWithProviders(
    <ClusteredPhotoMap
      isInteractive
      camera={REGION_CAMERA}
      items={items}
      onClusterPress={onClusterPress}
    />,
  );

  await pressButton('Casino and 1 more');

  expect(onClusterPress).toHaveBeenCalledWith(items);
});

test('a route numbers its stops in order', async () => {
  await renderWithProviders(<RouteMap stops={[CASINO, { ...PALACE, isMatched: true }]} />);

  expect(await screen.findByLabelText('Stop 2: Palace, matched')).toBeOnTheScreen();
});

test('a street-level map without street tiles says so', async () => {
  await renderWithProviders(<BaseMap camera={{ center: { lat: 48.858, lng: 2.294 }, zoom: 15 }} />);

  expect(await screen.findByText('No street detail here')).toBeOnTheScreen();
});

test('Retry draws a map whose sources failed to load', async () => {
  await renderWithProviders(<BaseMap camera={REGION_CAMERA} />, {
    prepare: ({ map }) =>
      jest.spyOn(map, 'loadBundledSources').mockRejectedValueOnce(new Error('disk full')),
  });

  await pressButton('Retry');

  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});
