/** What to tell a person about a failed call, in their language. */
export function errorMessage(error, t) {
  return t([`errors.${error.code}`, "errors.unexpected"]);
}
