import { getPushProblem } from '../pushProblem';

const WORKING_SETUP = {
  isPermissionDenied: false,
  registration: { type: 'unifiedPush' },
  serverInfo: {
    isApnsConfigured: false,
    pushAllowedHosts: ['ntfy.example.com'],
  },
  saveError: null,
};

describe('getPushProblem', () => {
  it.each([
    [null, {}],
    [null, { registration: null }],
    [null, { saveError: { code: 'network' } }],
    ['permissionDenied', { isPermissionDenied: true }],
    ['registrationFailed', { registration: { type: 'failed' } }],
    ['registrationFailed', { saveError: { code: 'internalError' } }],
    ['noDistributor', { registration: { type: 'noDistributor' } }],
    ['serverUnconfigured', { registration: { type: 'apns' } }],
    [
      'serverUnconfigured',
      {
        registration: { type: 'noDistributor' },
        serverInfo: { pushAllowedHosts: [] },
      },
    ],
    [
      'hostRefused',
      { saveError: { code: 'invalidInput', fields: { endpoint: 'invalid' } } },
    ],
  ])('returns %s for %j', (expectedProblem, changes) => {
    expect(getPushProblem({ ...WORKING_SETUP, ...changes })).toBe(
      expectedProblem
    );
  });
});
