import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { loadEnvironment } from '../environment';

describe('loadEnvironment', () => {
  let workingDirectory;

  beforeEach(() => {
    workingDirectory = mkdtempSync(path.join(tmpdir(), 'fobless-'));
    vi.spyOn(process, 'cwd').mockReturnValue(workingDirectory);
  });

  afterEach(() => {
    vi.restoreAllMocks();
    rmSync(workingDirectory, { recursive: true });
  });

  it('returns the process environment without a .env', () => {
    expect(loadEnvironment()).toBe(process.env);
  });

  it('throws when .env exists but cannot be read', () => {
    // Unlike a file without permissions, a directory is unreadable for root too.
    mkdirSync(path.join(workingDirectory, '.env'));

    expect(loadEnvironment).toThrow('Cannot read .env: EISDIR');
  });
});
