import { captureException, init, setUser } from '@sentry/react-native';

import { reducedEvent } from '@/lib/account/crash-event';
import { sessionStore } from '@/lib/account/session';

const tagAccount = () => {
  const { account } = sessionStore.getState();
  setUser(account && { id: account.id });
};

/** Starts catching unhandled errors, and returns a function that reports a caught one. */
export const startSentry = (dsn: string) => {
  init({
    dsn,
    beforeSend: reducedEvent,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // All of these would be sent without passing through `beforeSend`.
    enableAutoSessionTracking: false,
    sendClientReports: false,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  tagAccount();
  sessionStore.subscribe(tagAccount);
  return captureException;
};
