import { describe, expect, it } from 'vitest';
import { parseEnvironment } from '../environment';
import { notificationsConfigSchema } from '../notifications';

function parseNotificationsConfig(environment) {
  return parseEnvironment(notificationsConfigSchema, environment);
}

describe('the notification variables', () => {
  it.each([
    [
      { APNS_KEY_ID: 'KEY', APNS_TEAM_ID: 'TEAM' },
      'it also needs APNS_KEY_PATH, APNS_BUNDLE_ID',
    ],
    [
      { ASSISTANCE_PHONE: '601 123 456' },
      'ASSISTANCE_PHONE is invalid: expected a phone number with its country code',
    ],
  ])('refuse %j', (environment, expectedMessage) => {
    expect(() => parseNotificationsConfig(environment)).toThrow(
      expectedMessage
    );
  });

  it.each([
    ['ASSISTANCE_PHONE', '+420 601 123 456', '+420601123456'],
    [
      'PUSH_ALLOWED_HOSTS',
      'A.example.com, b.example.com:8443',
      ['a.example.com', 'b.example.com:8443'],
    ],
  ])('read %s=%s as %j', (name, value, expected) => {
    expect(parseNotificationsConfig({ [name]: value })[name]).toEqual(expected);
  });
});
