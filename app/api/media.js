import { MAX_UPLOAD_BYTES } from '@adult-dating-chat/rules/limits';
import { MINUTE } from '@adult-dating-chat/rules/time';

import { http } from './client';
import { filePart } from '../device/filePart';
import { shrinkPhoto } from '../device/photos';
import { AppError } from '../utils/errors';

/** Shrinks and uploads a picked photo, and returns its storage key. */
export async function uploadPhoto(picked) {
  // What the device cannot decode goes as it is: the server reads HEIC, and names what it cannot.
  const photo = await shrinkPhoto(picked).catch(() => picked);
  if (photo.fileSize > MAX_UPLOAD_BYTES) throw new AppError('file_too_large');
  const form = new FormData();
  form.append('file', await filePart(photo));
  const { data } = await http.post('/media', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 2 * MINUTE,
  });
  return data.storageKey;
}
