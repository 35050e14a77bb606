import { validateInput } from '@fobless/shared';
import { createServerUrlSchema } from '../serverUrl';

const releaseSchema = createServerUrlSchema(false);

describe('server address', () => {
  it.each([
    [' Cars.Example.com ', 'https://cars.example.com'],
    ['HTTPS://cars.example.com/', 'https://cars.example.com'],
    ['https://cars.example.com/portal/', 'https://cars.example.com'],
    ['example.com:8443/Fobless', 'https://example.com:8443/Fobless'],
  ])('reads %j as %s', (text, expected) => {
    expect(releaseSchema.parse(text)).toBe(expected);
  });

  it.each([
    ['', 'required'],
    ['anna@example.com', 'invalidUrl'],
    ['http://cars.example.com', 'httpsRequired'],
  ])('refuses %j as %s', (text, expectedCode) => {
    expect(validateInput(releaseSchema, text).fieldErrors.body).toBe(
      expectedCode
    );
  });
});
