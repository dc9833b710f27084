import { once } from "node:events";
import { serve } from "@hono/node-server";

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

/** Serves the handler on a free loopback port until the test ends. */
export async function listen(handler) {
  const server = serve({ fetch: handler, hostname: "127.0.0.1", port: 0 });
  servers.push(server);
  await once(server, "listening");
  return `http://127.0.0.1:${server.address().port}`;
}
