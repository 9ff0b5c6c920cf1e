import { parseApiUrl } from '../api-url';

const RELEASE = { requiresHttps: true };

test('whitespace and a trailing slash are removed', () => {
  expect(parseApiUrl(' https://api.example.com/v1/ ', RELEASE)).toBe('https://api.example.com/v1');
});

test.each([undefined, '', ' '])('%j is reported as not set', (value) => {
  expect(() => parseApiUrl(value, RELEASE)).toThrow('EXPO_PUBLIC_API_URL is not set');
});

test.each(['http://api.example.com', 'api.example.com', 'https://', 'https://example.com?a=1'])(
  'a release build refuses %s',
  (value) => {
    expect(() => parseApiUrl(value, RELEASE)).toThrow(
      `must be an https:// URL in a release build, with no query, but is "${value}"`,
    );
  },
);

test('a debug build accepts HTTP', () => {
  expect(parseApiUrl('http://localhost:8000', { requiresHttps: false })).toBe(
    'http://localhost:8000',
  );
});
