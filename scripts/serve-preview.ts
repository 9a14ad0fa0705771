// Serves the output of `npm run export:preview` on the loopback port given as the argument.
import { createServer } from "node:http";
import serveDirectory from "serve-handler";

const OPTIONS = { public: "dev/dist", rewrites: [{ source: "**", destination: "/index.html" }] };

createServer((request, response) => serveDirectory(request, response, OPTIONS)).listen(
  Number(process.argv[2]),
  "127.0.0.1",
);
