import Constants from 'expo-constants';

/** Off without a DSN. Sentry is a large download, so a browser fetches it at its first crash. */
export function startCrashReports() {
  const dsn = Constants.expoConfig.extra.sentryDsn;
  if (!dsn) return;

  const report = (error) =>
    import('./sentry')
      .then(({ startSentry, reportCrash }) => {
        startSentry({ dsn });
        reportCrash(error);
      })
      // Left unhandled, a failed download would be reported in turn, for ever.
      .catch(() => {});
  window.addEventListener('error', ({ error }) => error && report(error));
  window.addEventListener('unhandledrejection', ({ reason }) => report(reason));
}
