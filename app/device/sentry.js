import * as Sentry from '@sentry/react-native';

// An error's message can quote whatever was being handled, so only its type and stack leave.
const withoutMessage = ({ type, stacktrace, mechanism }) => ({
  type,
  stacktrace,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
});

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

/** Rebuilds the event from the fields that cannot hold a member's data. */
const keepOnlyTheCrash = (event) => ({
  ...Object.fromEntries(EVENT_FIELDS.map((field) => [field, event[field]])),
  contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
  exception: event.exception && { values: event.exception.values.map(withoutMessage) },
});

/** Starts Sentry, once. `options` are Sentry's own, with the `dsn` among them. */
export function startSentry(options) {
  if (Sentry.getClient()) return;
  Sentry.init({
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    // Native crashes bypass beforeSend, so breadcrumbs, which hold URLs and logs, are never kept.
    maxBreadcrumbs: 0,
    beforeSend: keepOnlyTheCrash,
    ...options,
  });
}

export const reportCrash = (error) =>
  Sentry.captureException(error, { mechanism: { type: 'onerror', handled: false } });
