import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

/** Serves the output of `npm run build:dev` on a free port, until the process ends. */
export async function serveDevBuild(): Promise<string> {
  const server = createServer(sirv("dist/dev")).listen(0, "127.0.0.1").unref();
  await once(server, "listening");
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
