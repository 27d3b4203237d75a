import Constants from 'expo-constants';

/** Off without a DSN, and Sentry is then never loaded. */
export async function startCrashReports() {
  const dsn = Constants.expoConfig.extra.sentryDsn;
  if (dsn) (await import('./sentry')).startSentry({ dsn });
}
