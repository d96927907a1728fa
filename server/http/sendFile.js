/** Express's `sendFile` as a promise for route handlers. A caller who hangs up is no fault. */
export function sendFile(response, path, options) {
  return new Promise((resolve, reject) => {
    response.sendFile(path, options, (error) => {
      const hungUp = error?.code === "ECONNABORTED" || error?.syscall === "write";
      if (error && !hungUp) reject(error);
      else resolve();
    });
  });
}
