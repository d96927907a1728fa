import { readFileSync } from "node:fs";
import { z } from "zod";
import { createDocument } from "zod-openapi";
import { ERRORS } from "../errors/index.js";
import { ACCESS_RULES } from "./access.js";

const { version } = JSON.parse(readFileSync(new URL("../../package.json", import.meta.url)));

const errorRecord = z
  .object({ error: z.looseObject({ code: z.enum(Object.keys(ERRORS)), message: z.string() }) })
  .meta({ id: "Error" });

const json = (schema) => ({ "application/json": { schema } });

function refusalsOf({ access, params, query, body, errors = [] }) {
  const needsFlag = ACCESS_RULES[access].admits && !ACCESS_RULES[access].admits({ access: {} });
  const codes = [
    (query || body) && "invalid_input",
    access !== "public" && "unauthorized",
    needsFlag && "missing_access",
    Object.keys(params.shape).length > 0 && "not_found",
    body && "too_large",
    ...errors,
  ];

  const responses = {};
  for (const code of new Set(codes.filter(Boolean))) {
    const [status, message] = ERRORS[code];
    responses[status] ??= { description: "", content: json(errorRecord) };
    responses[status].description += `- \`${code}\`: ${message}\n`;
  }
  return responses;
}

function operationOf(route) {
  const { path, summary, access, params, query, body, response, status } = route;
  const success = response
    ? { [status]: { description: "Success", content: json(response) } }
    : { "2XX": { description: "Success" } };
  return {
    summary,
    description: `May be called by: ${ACCESS_RULES[access].describe}.`,
    tags: [path.split("/")[1]],
    security: access === "public" ? [] : [{ bearer: [] }],
    requestParams: { path: params, ...(query && { query }) },
    ...(body && { requestBody: { required: true, content: json(body) } }),
    responses: { ...success, ...refusalsOf(route) },
  };
}

/** The OpenAPI description, from the same definitions and schemas that check each request. */
export function describeApi(routes, { publicUrl }) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Oriel", version },
    servers: [{ url: publicUrl }],
    components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    paths,
  });
}
