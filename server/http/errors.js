import { ApiError } from "../errors/index.js";

// What Express's own body parser, router and file sender refuse with.
const CODE_BY_STATUS = { 404: "not_found", 413: "too_large", 416: "range_not_satisfiable" };
// PostgreSQL's refusals of text with a NUL character in it.
const UNSTORABLE_TEXT = ["22021", "22P05"];

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (UNSTORABLE_TEXT.includes(error.code)) {
    return new ApiError("invalid_input", { message: "Text must not contain a NUL character." });
  }
  if (error.type === "entity.parse.failed") {
    return new ApiError("invalid_input", { message: "The body is not a valid JSON object." });
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(CODE_BY_STATUS[error.status] ?? "invalid_input");
  }
  return new ApiError("internal");
}

/** Ends the middleware chain: whatever went wrong leaves as `{ error: { code, message } }`. */
export function answerErrors(app, log) {
  app.use(() => {
    throw new ApiError("not_found");
  });

  app.use((error, request, response, _next) => {
    const { status, code, message, details } = toApiError(error);
    // Only the path and the stack: queries and error fields carry tokens and positions.
    if (code === "internal") log.error({ method: request.method, path: request.path }, error.stack);
    if (response.headersSent) return void response.destroy();

    if (details.retryAfter) response.setHeader("Retry-After", details.retryAfter);
    response.type("json").answer(status, { error: { code, message, ...details } });
  });
}
