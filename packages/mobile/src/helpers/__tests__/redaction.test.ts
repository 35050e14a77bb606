import { redactError } from '../redaction';

const TOKEN = 'q3Zr-8uXk_0bN5vTyW1mJcLhA7sDfGeP9oIiUuYtR2E';

describe('redactError', () => {
  it.each([
    ['No user anna.n+car@example.com here', 'No user [email] here'],
    ['{"email":"žofie@příklad.cz"}', '{"email":"[email]"}'],
    ['email=anna%40example.com', 'email=[email]'],
    ['Authorization: Bearer abc.def', 'Authorization: Bearer [token]'],
    [`Cannot store ${TOKEN}`, 'Cannot store [token]'],
    ['{"password":"correct horse"}', '{"password":[token]}'],
    ['Invalid code K7QD-92MX-4TPA', 'Invalid code [token]'],
    ['Cannot open fobless://link/sign-in?code=K7QD', 'Cannot open [url]'],
    ['POST https://ntfy.sh/upAbC12 failed', 'POST [url] failed'],
    ['{"lat":50.1,"lon":-14}', '{"lat":[position],"lon":[position]}'],
    [
      'Cannot open geo:50.0755,14.4378',
      'Cannot open geo:[position],[position]',
    ],
    ['Invalid region -33.86 151,2093', 'Invalid region [position] [position]'],
    ['Cannot open tel:+420 601 123 456', 'Cannot open tel:[phone]'],
  ])('redacts %s', (message, expected) => {
    expect(redactError(new Error(message)).message).toBe(expected);
  });

  it.each([
    "Cannot read property 'locked' of undefined",
    'Request failed with status code 503',
  ])('keeps "%s"', message => {
    expect(redactError(new Error(message)).message).toBe(message);
  });

  it('keeps the name and the frames in the stack', () => {
    const error = new TypeError('Bad position\n  at 50.0755');
    error.stack = `TypeError: ${error.message}\n    at CarHero (address at index.android.bundle:1:90210)`;

    expect(redactError(error).stack).toBe(
      'TypeError: Bad position\n  at [position]\n    at CarHero (address at index.android.bundle:1:90210)'
    );
  });

  it('drops every other property', () => {
    const error = new Error('Network Error', { cause: TOKEN });
    error.config = { headers: { Authorization: TOKEN } };

    expect(Object.getOwnPropertyNames(redactError(error)).sort()).toEqual([
      'message',
      'name',
      'stack',
    ]);
  });

  it('leaves no part of a token where it truncates a long message', () => {
    const error = new Error(`${'a '.repeat(995)}${TOKEN}`);

    expect(redactError(error).message.slice(-15)).toBe('a a [truncated]');
  });

  it('redacts a thrown string', () => {
    expect(redactError('for anna@example.com').message).toBe('for [email]');
  });

  it('reports only the type of a thrown object', () => {
    expect(redactError({ displayName: 'Anna' }).message).toBe(
      'A value of type object was thrown'
    );
  });
});
