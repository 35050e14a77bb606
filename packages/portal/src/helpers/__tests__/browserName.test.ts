import { expect, it } from 'vitest';
import { getBrowserName } from '../browserName';

it.each([
  ['Edge, Windows', '(Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0'],
  [
    'Chrome, Android',
    '(Linux; Android 10; K) Chrome/140.0 Mobile Safari/537.36',
  ],
  ['Safari, iPhone', '(iPhone; CPU iPhone OS 18_6 like Mac OS X) Safari/604.1'],
  ['Firefox, macOS', '(Macintosh; Intel Mac OS X 10.15) Firefox/143.0'],
  ['', 'Lynx/2.9.2'],
])('returns "%s" for %s', (expectedName, userAgent) => {
  expect(getBrowserName(userAgent)).toBe(expectedName);
});
