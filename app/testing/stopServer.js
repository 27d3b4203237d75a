import { once } from 'node:events';
import { rmSync } from 'node:fs';

export default async function stopServer() {
  const server = globalThis.serverProcess;
  if (server.kill()) await once(server, 'exit');
  rmSync(process.env.TEST_SERVER_DATA, { recursive: true });
}
