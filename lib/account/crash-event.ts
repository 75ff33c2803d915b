import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

import { FailureText } from '@/constants/strings/failures';

/** Sentry also makes frames out of the page's address, which may hold an invite code. */
const isInOurCode = ({ filename = '' }: StackFrame) =>
  /^app:\/\/\/[\w./@-]+\.(js|tsx?|bundle|jsbundle)$/.test(filename);

/** A line of the message that reads like a frame becomes one, with its words as the function. */
const withoutWordsOf = (message: string) => (frame: StackFrame) =>
  message.includes(frame.function ?? '') ? { ...frame, function: undefined } : frame;

const reducedException = ({ type, value = '', mechanism, stacktrace }: Exception): Exception => ({
  type,
  // A message can quote anything, so only the app's own failure codes are let through.
  value: Object.hasOwn(FailureText, value) ? value : undefined,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: stacktrace?.frames?.filter(isInOurCode).map(withoutWordsOf(value)) },
});

/** Builds the report afresh from fields known to be safe, so that nothing new can slip into it. */
export const reducedEvent = (event: ErrorEvent): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  environment: event.environment,
  release: event.release,
  dist: event.dist,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  user: { id: event.user?.id },
  contexts: {
    os: { name: event.contexts?.os?.name, version: event.contexts?.os?.version },
    device: { model: event.contexts?.device?.model },
  },
  exception: { values: event.exception?.values?.map(reducedException) },
});
