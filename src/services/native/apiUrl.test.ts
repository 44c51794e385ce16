import { resolveApiUrl } from './apiUrl';

const scriptUrl = 'http://192.168.1.20:8081/index.bundle?platform=ios';

test('a debug build defaults to port 8000 on the Metro host', () => {
  const apiUrl = resolveApiUrl({ configuredUrl: undefined, scriptUrl, isDebugBuild: true });

  expect(apiUrl).toBe('http://192.168.1.20:8000');
});

test('a debug build accepts a configured http URL', () => {
  const configuredUrl = 'http://localhost:9000';

  expect(resolveApiUrl({ configuredUrl, scriptUrl, isDebugBuild: true })).toBe(configuredUrl);
});

test('removes a trailing slash', () => {
  const configuredUrl = 'https://api.example.com/';

  const apiUrl = resolveApiUrl({ configuredUrl, scriptUrl, isDebugBuild: false });

  expect(apiUrl).toBe('https://api.example.com');
});

test.each([undefined, 'http://api.example.com'])('a release build rejects %s', (configuredUrl) => {
  expect(() => resolveApiUrl({ configuredUrl, scriptUrl, isDebugBuild: false })).toThrow('https');
});
