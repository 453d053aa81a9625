import { once } from "node:events";
import { createServer } from "node:http";
import handler from "serve-handler";

/** Serves static files to this computer only. Port 0 is any free one. */
export async function serveFolder(folder, port = 0) {
  const server = createServer((request, response) =>
    handler(request, response, { public: folder }),
  );
  await once(server.listen(port, "127.0.0.1"), "listening");
  return { origin: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
