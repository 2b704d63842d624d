import { formatServerUrl, parseServerUrl } from './serverUrl';

describe('parseServerUrl', () => {
  it.each([
    ['scrum.example.com', 'https://scrum.example.com'],
    [' HTTPS://Scrum.Example.com/ ', 'https://scrum.example.com'],
    ['example.com:8443/furlong/', 'https://example.com:8443/furlong'],
    ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ])('converts %j to %s', (address, expected) => {
    expect(parseServerUrl(address)).toBe(expected);
  });

  it.each(['', 'my server', 'ftp://example.com', 'maya@example.com', 'example.com?team=1'])(
    'refuses %j',
    (address) => {
      expect(parseServerUrl(address)).toBeNull();
    }
  );
});

describe('formatServerUrl', () => {
  it.each(['https://example.com', 'http://example.com'])('is reversible for %s', (serverUrl) => {
    expect(parseServerUrl(formatServerUrl(serverUrl))).toBe(serverUrl);
  });
});
