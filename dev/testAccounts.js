const password = 'courseday-sample';

export const TEST_ACCOUNTS = {
  active: { email: 'alex.morgan@example.com', password },
  empty: { email: 'robin.patel@example.com', password },
  revoked: { email: 'jamie.clarke@example.com', password },
};

export const SAMPLE_COORDINATOR_EMAIL = 'nora.quinn@example.com';
