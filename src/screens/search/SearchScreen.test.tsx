import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  createErrorResponse,
  createPage,
  neverRespond,
  type RecordedRequest,
} from '../../../dev/testing/FakeApi';
import { renderWithProviders, type TestOptions } from '../../../dev/testing/render';
import { createUser } from '../../../dev/testing/userFactories';
import { queryClient } from '../../api/queryClient';
import { SearchScreen } from './SearchScreen';

const ATLAS_PAGE = createPage([createUser('atlas')]);

async function openSearch(options: TestOptions = {}) {
  const context = await renderWithProviders(<SearchScreen />, options);
  fireEvent(screen.getByRole('searchbox'), 'focus');
  return context;
}

function enterText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

test('replaces the rankings with a prompt when the field is focused', async () => {
  await openSearch();

  expect(screen.getByText('Find a traveller')).toBeVisible();
  expect(screen.queryByText('Rankings')).toBeNull();
});

test('returns to the rankings on Cancel', async () => {
  await openSearch();

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await screen.findByText('Rankings')).toBeVisible();
});

test('returns to the rankings when the keyboard hides over an empty field', async () => {
  await openSearch();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(await screen.findByText('Rankings')).toBeVisible();
});

test('sends one trimmed request for a burst of typing', async () => {
  const { api } = await openSearch({ api: { 'GET /search/users': ATLAS_PAGE } });

  ['a', 'at', ' atl '].forEach(enterText);

  await screen.findByText('@atlas');
  expect(api.getRequests('GET /search/users').map(({ query }) => query.q)).toEqual(['atl']);
});

test('cancels the request of an earlier text', async () => {
  const handleSearchRequest = ({ query }: RecordedRequest) =>
    query.q === 'at' ? ATLAS_PAGE : neverRespond();
  const { api } = await openSearch({ api: { 'GET /search/users': handleSearchRequest } });
  enterText('a');
  await waitFor(() => expect(api.getRequests('GET /search/users')).toHaveLength(1));

  enterText('at');

  await screen.findByText('@atlas');
  expect(queryClient.isFetching({ queryKey: [{ _id: 'searchUsers' }] })).toBe(0);
});

test('loads the next page at the end of the list', async () => {
  const firstPage = { items: [createUser('nomad')], nextCursor: 'page-2' };
  const handleSearchRequest = ({ query }: RecordedRequest) =>
    query.cursor ? ATLAS_PAGE : firstPage;
  await openSearch({ api: { 'GET /search/users': handleSearchRequest } });
  enterText('a');

  fireEvent(await screen.findByText('@nomad'), 'endReached');

  expect(await screen.findByText('@atlas')).toBeVisible();
});

test.each([
  ['Adventures', 'GET /search/adventures'],
  ['Collections', 'GET /search/collections'],
])('names the text when %s has no result', async (segment, route) => {
  await openSearch({ api: { [route]: createPage([]) } });

  await userEvent.press(screen.getByRole('tab', { name: segment }));
  enterText('fjords');

  expect(await screen.findByText('No results for “fjords”')).toBeVisible();
});

test('offers Retry when a search fails', async () => {
  await openSearch({ api: { 'GET /search/users': createErrorResponse(500, 'internal_error') } });

  enterText('atlas');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});

test('runs a search typed offline after reconnecting', async () => {
  const { services } = await openSearch({
    api: { 'GET /search/users': ATLAS_PAGE },
    device: { connectivity: 'offline' },
  });
  enterText('atlas');
  await screen.findByText('You’re offline');

  act(() => services.device.configure({ connectivity: 'wifi' }));

  expect(await screen.findByText('@atlas')).toBeVisible();
});
