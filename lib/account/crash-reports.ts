import Constants from 'expo-constants';

type Report = (error: unknown) => unknown;

let reporter: Promise<Report | null> | undefined;

/** With no DSN, Sentry is never loaded. With one, nothing waits for it, and it may fail quietly. */
export const startCrashReports = async () => {
  const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  if (typeof dsn !== 'string' || !dsn.trim()) return;
  reporter ??= import('@/lib/account/sentry')
    .then(({ startSentry }) => startSentry(dsn.trim()))
    .catch(() => null);
  await reporter;
};

/** For an error that React caught, which Sentry's own handlers never see. */
export const reportCrash = (error: unknown) => void reporter?.then((report) => report?.(error));
