export const accessCases = [];

export const nonCarRoutes = [
  'POST /auth/portal/login',
  'POST /auth/portal/magic-link/verify',
  'POST /auth/portal/logout',
];
