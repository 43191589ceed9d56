import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";

/** Runs `npm run dev` on a free port. */
export async function startDevServer() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");

  const server = spawn("npm", ["run", "dev", "--", "--port", port], {
    detached: true,
    stdio: ["ignore", "pipe", "inherit"],
    env: { ...process.env, BROWSER: "none" },
  });
  await new Promise((ready, failed) => {
    server.stdout.on("data", (text) => String(text).includes("Waiting on") && ready());
    server.on("exit", (code) => failed(new Error(`npm run dev ended with ${code}`)));
  });
  return { url: `http://localhost:${port}`, close: () => process.kill(-server.pid) };
}
