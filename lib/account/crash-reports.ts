import Constants from 'expo-constants';

type Report = (error: unknown) => unknown;

let reporter: Promise<Report | null> | undefined;

/** With no DSN, Sentry is never loaded. If it cannot be loaded, the app carries on without it. */
export const startCrashReports = async () => {
  const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  if (typeof dsn !== 'string' || !dsn.trim()) return null;
  reporter ??= import('@/lib/account/sentry')
    .then(({ startSentry }) => startSentry(dsn.trim()))
    .catch(() => null);
  return reporter;
};

/** For an error that React caught, which Sentry's own handlers never see. */
export const reportCrash = (error: unknown) =>
  void startCrashReports().then((report) => report?.(error));
