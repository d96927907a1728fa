/** Returns `onUpgrade(path, handler)`, which claims the WebSocket upgrades of one path. */
export function routeUpgrades(http) {
  const handlers = new Map();

  http.on("upgrade", (request, socket, head) => {
    const handler = handlers.get(request.url.split("?", 1)[0]);
    if (handler) return handler(request, socket, head);
    socket.on("error", () => socket.destroy());
    socket.end("HTTP/1.1 404 Not Found\r\nConnection: close\r\n\r\n", () => socket.destroy());
  });

  return (path, handler) => void handlers.set(path, handler);
}
