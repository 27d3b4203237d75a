import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { constants } from 'node:fs';
import { open, realpath } from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';

import { SettingsError } from '../settings.js';

const O_EXLOCK = 0x20;
const ALREADY_HELD = ['EADDRINUSE', 'EAGAIN'];

async function holdName(folder) {
  const digest = createHash('sha256').update(folder).digest('hex');
  const prefix = process.platform === 'win32' ? '\\\\.\\pipe\\' : '\0';
  const holder = net.createServer((socket) => socket.destroy());
  await once(holder.listen(`${prefix}adult-dating-chat-${digest}`).unref(), 'listening');
  return holder;
}

const holdFile = (folder) =>
  open(path.join(folder, 'lock'), constants.O_CREAT | constants.O_NONBLOCK | O_EXLOCK);

/** Takes a lock that the operating system frees if the process dies. `close()` frees it sooner. */
export async function lockFolder(folder) {
  const hold = process.platform === 'darwin' ? holdFile : holdName;
  return hold(await realpath(folder)).catch((error) => {
    if (!ALREADY_HELD.includes(error.code)) throw error;
    throw new SettingsError(
      `Another process is using the embedded database in ${folder}. Stop it, or set another DATA_DIR.`
    );
  });
}
