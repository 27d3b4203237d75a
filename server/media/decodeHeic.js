// Runs in a worker: decoding takes seconds, and would stall every other request.
import decode from 'heic-decode';
import { parentPort, workerData } from 'node:worker_threads';

const image = await decode({ buffer: workerData });
parentPort.postMessage(image, [image.data.buffer]);
