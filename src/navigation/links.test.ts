import { parseLink } from './links';

const API_URL = 'https://framewalk.test';

test.each([
  ['framewalk://f/1', 'FramieDetail', { framieId: '1' }],
  ['framewalk://a/2', 'AdventureDetail', { adventureId: '2' }],
  ['framewalk://uploads', 'Uploads', undefined],
  ['https://framewalk.test/u/3/', 'UserProfile', { userId: '3' }],
  ['https://framewalk.test/f/1).', 'FramieDetail', { framieId: '1' }],
  ['https://framewalk.test/c/aB-9%E3%80%82', 'CollectionDetail', { shareSlug: 'aB-9' }],
  ['https://framewalk.test/c/aB-9#photos', 'CollectionDetail', { shareSlug: 'aB-9' }],
  ['https://framewalk.test/c/aB?collectionId=4', 'CollectionDetail', { shareSlug: 'aB' }],
])('%s opens %s', (url, name, params) => {
  expect(parseLink(url, API_URL)).toEqual({ kind: 'screen', name, params });
});

test('reads the token of a magic link', () => {
  expect(parseLink(`${API_URL}/auth/magic?token=a-b_c`, API_URL)).toEqual({
    kind: 'magic',
    token: 'a-b_c',
  });
});

test.each([
  'https://framewalk.test.example.com/f/1',
  'framewalk://',
  'framewalk://DeleteAccount',
  'framewalk://auth/magic',
  'framewalk://f/%E0%A4%A',
])('ignores %s', (url) => {
  expect(parseLink(url, API_URL)).toBeNull();
});
