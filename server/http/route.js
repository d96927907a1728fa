import { promisify } from "node:util";
import express from "express";
import { z } from "zod";
import { ApiError, found } from "../errors/index.js";
import { ACCESS_RULES, identifyCaller } from "./access.js";

const BODY_LIMIT = "100kb";

/** The input as the schema reads it, or a 400 that names the first field at fault. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const field = path.join(".");
  throw new ApiError(
    "invalid_input",
    field ? { field, message: `${field}: ${message}` } : { message },
  );
}

function idsIn(path) {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return z.object(Object.fromEntries(names.map((name) => [name, z.guid().toLowerCase()])));
}

/** Reads a JSON body of up to `limit`, such as "100kb", whatever its Content-Type claims. */
function bodyReader(limit) {
  const maxBytes = parseInt(limit, 10) * 1024;
  const parse = promisify(express.json({ limit: maxBytes, type: () => true }));
  return async (request, response) => {
    // The parser would wait for the last byte before refusing.
    if (request.headers["content-length"] > maxBytes) throw new ApiError("too_large");
    await parse(request, response);
    return request.body ?? {};
  };
}

/**
 * `route(definition, handler)` declares one API route; `routes` keeps every definition for the
 * OpenAPI description and the access tests. Path parameters are UUIDs unless `params` says
 * otherwise. What the handler returns is sent as JSON, and nothing as 204.
 */
export function createRouter(app, services) {
  const routes = [];

  function route(definition, handler) {
    const { method, path, access, query, body, status = 200, bodyLimit = BODY_LIMIT } = definition;
    const params = definition.params ?? idsIn(path);
    const rule = ACCESS_RULES[access];
    if (!rule) throw new Error(`${method} ${path} must say who may call it.`);
    const readBody = bodyReader(bodyLimit);
    routes.push({ ...definition, method: method.toUpperCase(), params, status });

    app[method.toLowerCase()](path, async (request, response) => {
      const call = await identifyCaller(services, rule, request);
      call.request = request;
      call.response = response;
      call.params = found(params.safeParse(request.params).data);
      if (query) call.query = parseInput(query, request.query);
      if (body) call.body = parseInput(body, await readBody(request, response));
      const result = await handler(call);
      if (!response.headersSent) response.answer(status, result);
    });
  }

  return { route, routes };
}
