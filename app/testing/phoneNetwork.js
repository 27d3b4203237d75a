import { AxiosError, getAdapter } from 'axios';
import { readFileSync } from 'node:fs';

import { pathOf, phone } from './phone';

const BOUNDARY = 'phone-boundary';

// As React Native's native side does: each part is read from its `uri`, and must name its type.
function encodeForm(form) {
  const parts = form.getParts().flatMap((part) => {
    if (!part.uri || !part.type) throw new Error('A file part needs a uri and a type.');
    phone.uploads.push(part);
    const headers = Object.entries(part.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return [`--${BOUNDARY}\r\n${headers.join('')}\r\n`, readFileSync(pathOf(part.uri)), '\r\n'];
  });
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece)));
}

/** An axios adapter that sends real requests the way a phone would, and none while it is offline. */
export async function phoneNetwork(request) {
  if (!phone.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  if (request.data instanceof FormData) {
    request.data = encodeForm(request.data);
    request.headers.setContentType(`multipart/form-data; boundary=${BOUNDARY}`);
  }
  return getAdapter('http')({ ...request, proxy: false });
}
