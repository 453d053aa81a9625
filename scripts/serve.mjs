// Serves a folder on this computer only: node scripts/serve.mjs <folder> <port>
import { createServer } from "node:http";
import handler from "serve-handler";

const [folder, port] = process.argv.slice(2);

createServer((request, response) => handler(request, response, { public: folder })).listen(
  Number(port),
  "127.0.0.1",
  () => console.log(`Serving ${folder} at http://127.0.0.1:${port}`),
);
