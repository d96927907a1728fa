import { z } from "zod";
import { found } from "../errors/index.js";

export const isScripted = (request) => request.accepts(["html", "json"]) === "json";
export const artistOf = (response) => response.locals.account.artistId;
export const idOf = (request) => found(z.guid().toLowerCase().safeParse(request.params.id).data);

/** A form that cannot be accepted. `problems` names a key under `studio.invalid` for each field. */
export class Refusal extends Error {
  constructor(problems, status = 400) {
    super(`Refused: ${Object.keys(problems).join(", ")}`);
    Object.assign(this, { problems, status });
  }
}

export function readForm(schema, body) {
  const { data, error } = schema.safeParse(body ?? {});
  if (!error) return data;
  throw new Refusal(
    Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])),
  );
}

/** Turns the refusals of a password check into an error beside the password field. */
export function refusePassword(error) {
  const problem = {
    invalid_credentials: "credentials",
    wrong_password: "password",
    rate_limited: "tooManyTries",
  }[error.code];
  throw problem ? new Refusal({ password: problem }, error.status) : error;
}

/**
 * A POST handler. `act` answers where to go next; if it refuses, `show` draws the form again
 * with what was typed. The upload script is told the same in JSON.
 */
export function handleForm(show, act) {
  return async (request, response) => {
    const scripted = isScripted(request);
    try {
      const location = await act(request, response);
      if (scripted) response.json({ location });
      else response.redirect(303, location);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { t, errors } = response.locals;
      for (const [field, problem] of Object.entries(error.problems)) {
        errors[field] = t(`studio.invalid.${problem}`);
      }
      response.status(error.status).locals.typed = { ...request.body, password: "" };
      if (scripted) response.json({ errors });
      else await show(request, response);
    }
  };
}
