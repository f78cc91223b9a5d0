import { parseServerUrl } from '@/services/backup/server-url';

test.each([
  [' Backup.Example.com ', 'https://backup.example.com'],
  ['example.com:8443', 'https://example.com:8443'],
  ['https://example.com/tillcast/', 'https://example.com/tillcast'],
  ['', null],
])('reads %j as %j', (text, url) => {
  expect(parseServerUrl(text, false)).toEqual({ ok: true, url });
});

test.each([
  'my server',
  'https://',
  'ftp://example.com',
  'https://me:pw@example.com',
  'example.com?a=1',
])('rejects %j', (text) => {
  expect(parseServerUrl(text, true).ok).toBe(false);
});

test('accepts HTTP only where it is allowed', () => {
  expect(parseServerUrl('http://example.com', true).ok).toBe(true);
  expect(parseServerUrl('http://example.com', false).reason).toBe(
    'The address must start with https://',
  );
});
