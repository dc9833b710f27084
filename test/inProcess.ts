import { Readable } from "node:stream";

/** Hands the server a request as Node would, without a socket. */
export function requestInProcess(server, url, init) {
  const incoming = Readable.from([Buffer.from(init.body)]);
  return server.request(url, init, { incoming });
}
