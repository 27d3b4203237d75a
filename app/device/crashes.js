import Constants from 'expo-constants';

/** Off without a DSN. Sentry is loaded only with one, which keeps it out of the web's first load. */
export async function startCrashReports() {
  const dsn = Constants.expoConfig.extra.sentryDsn;
  if (dsn) (await import('./sentry')).startSentry({ dsn });
}
