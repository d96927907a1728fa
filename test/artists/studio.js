export const PASSWORD = "a long studio password";

/** Uses the studio as a browser without scripts would: it keeps the cookie and follows redirects. */
export function visitStudio({ url }) {
  const visitor = { cookie: "" };

  async function request(path, { headers, ...options } = {}) {
    const response = await fetch(url + path, {
      ...options,
      redirect: "manual",
      // Tests restart the server, which would leave a kept connection dead.
      headers: { Cookie: visitor.cookie, Origin: url, Connection: "close", ...headers },
    });
    const [cookie] = response.headers.getSetCookie();
    if (cookie) Object.assign(visitor, { cookie: cookie.split(";")[0], setCookie: cookie });
    const html = await response.text();
    if (response.headers.has("Location")) return request(response.headers.get("Location"));
    return { path, status: response.status, headers: response.headers, html };
  }

  return Object.assign(visitor, {
    get: (path, headers) => request(path, { headers }),
    post: (path, fields, headers) =>
      request(path, { method: "POST", body: new URLSearchParams(fields), headers }),
    upload(path, fields, content) {
      const body = new FormData();
      for (const [name, value] of Object.entries({ sourceLang: "en", ...fields }))
        body.set(name, value);
      if (content) body.set("file", new Blob([content]), "물결.mov");
      return request(path, { method: "POST", body });
    },
  });
}

export async function signInToStudio(server, { email, password }) {
  const visitor = visitStudio(server);
  await visitor.post("/studio/sign-in", { email, password });
  return visitor;
}
