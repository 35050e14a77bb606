import { readFileSync } from 'node:fs';
import dotenv from 'dotenv';
import { describe, expect, it } from 'vitest';
import { configSchema } from '../config';

const exampleText = readFileSync(
  new URL('../../../../../.env.example', import.meta.url),
  'utf8'
);
const exampleVariables = dotenv.parse(exampleText);

/** `schema` is an object, or an intersection of such schemas. */
function listVariableNames(schema) {
  const { shape, left, right } = schema.def;
  return shape ? Object.keys(shape) : [left, right].flatMap(listVariableNames);
}

describe('.env.example', () => {
  it('names exactly the variables that the configuration reads', () => {
    expect(Object.keys(exampleVariables).sort()).toEqual(
      listVariableNames(configSchema).sort()
    );
  });

  it('has a comment above each variable', () => {
    expect(exampleText.match(/(?<!^# .+\n)^\w+=/gm)).toBeNull();
  });

  it('sets no value, so that a copy changes nothing', () => {
    expect(new Set(Object.values(exampleVariables))).toEqual(new Set(['']));
  });
});
