// node scripts/serve.mjs <folder> <port>
import { serveFolder } from "./serveFolder.mjs";

const [folder, port] = process.argv.slice(2);
const { origin } = await serveFolder(folder, Number(port));
console.log(`Serving ${folder} at ${origin}`);
