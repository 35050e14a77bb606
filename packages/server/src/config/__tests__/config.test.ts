import { describe, expect, it } from 'vitest';
import { parseConfig } from '../config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/fobless',
  PUBLIC_URL: 'https://cars.example.com',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'fobless@example.com',
};

describe('parseConfig', () => {
  it('names every missing variable', () => {
    expect(() => parseConfig({ MAIL_FROM: '' })).toThrow(
      /DATABASE_URL is missing\s+PUBLIC_URL is missing\s+SMTP_URL is missing\s+MAIL_FROM is missing/
    );
  });

  it.each([
    ['PUBLIC_URL', 'http://cars.example.com'],
    ['PUBLIC_URL', 'cars'],
    ['PUBLIC_URL', 'https://example.com/cars'],
    ['PUBLIC_URL', 'https://example.com/?app=cars'],
    ['SMTP_URL', 'https://mail.example.com'],
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'nginx'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(
      `${name} is invalid`
    );
  });

  it.each([
    ['PUBLIC_URL', 'http://127.0.0.1:3000/', 'http://127.0.0.1:3000'],
    ['TRUST_PROXY', undefined, false],
    ['TRUST_PROXY', '1', 1],
    ['TRUST_PROXY', 'true', true],
    ['TRUST_PROXY', 'loopback', ['loopback']],
    ['TRUST_PROXY', '::1, 10.0.0.0/8', ['::1', '10.0.0.0/8']],
  ])('reads %s=%s as %j', (name, value, expected) => {
    expect(parseConfig({ ...VALID_ENVIRONMENT, [name]: value })[name]).toEqual(
      expected
    );
  });
});
