/** Calls the API as the holder of `token`. Every call answers `{ status, body, headers }`. */
export function createClient(baseUrl, token) {
  async function request(method, path, body, headers) {
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: "manual",
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text !== "" && response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  return {
    request,
    get: (path, headers) => request("GET", path, undefined, headers),
    post: (path, body, headers) => request("POST", path, body, headers),
    put: (path, body, headers) => request("PUT", path, body, headers),
    patch: (path, body, headers) => request("PATCH", path, body, headers),
    delete: (path, body, headers) => request("DELETE", path, body, headers),
  };
}

/** `"404 not_found"` for a refusal and `"200"` for a success, to assert on both at once. */
export const outcome = ({ status, body }) => `${status} ${body?.error?.code ?? ""}`.trim();

/** The body of a call that sets a test up, and so must succeed. */
export async function created(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Setting up failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}
