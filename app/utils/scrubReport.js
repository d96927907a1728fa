const REMOVED = "[removed]";
const PRIVATE_TEXT = [
  /\b[a-z][a-z0-9+.-]*:\/\/\S+/gi, // links, which may be signed or hold an invitation
  /\?\S+=\S*/g, // queries
  /[^\s@]+@[^\s@]+/g, // mail addresses
  /[\w-]{32,}/g, // tokens
  /-?\d{1,3}\.\d+/g, // positions
];

const scrubText = (text) =>
  PRIVATE_TEXT.reduce((left, pattern) => left?.replace(pattern, REMOVED), text);

const scrubFrame = (frame) => ({
  ...frame,
  filename: frame.filename?.split("?")[0],
  abs_path: undefined,
});

function scrubException({ value, stacktrace, ...exception }) {
  return {
    ...exception,
    value: scrubText(value),
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
  };
}

/** A crash report that says of the person only their account's id. */
export function scrubReport({ request, breadcrumbs, extra, transaction, ...event }) {
  const { app, os, device: { name, ...device } = {} } = event.contexts ?? {};
  return {
    ...event,
    user: event.user?.id ? { id: event.user.id } : undefined,
    contexts: { app, os, device },
    message: scrubText(event.message),
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
  };
}
