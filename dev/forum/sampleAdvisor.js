/** Signing in under this name in the dev app opens this seeded account. */
export const SAMPLE_ADVISOR = { uid: 'sample-advisor', displayName: 'Conseiller test' };
