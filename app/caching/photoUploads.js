import { PHOTO_COUNT } from '@adult-dating-chat/rules/limits';
import { useState } from 'react';

import { uploadPhoto } from '../api/media';
import { choosePhotos } from '../device/photoPicker';
import { AppError } from '../utils/errors';

const TOO_MANY = { error: new AppError('photos_too_many') };

/**
 * Picks and uploads profile photos beside the `count` already held, in the order chosen, calling
 * `onUploaded(storageKey)` for each. `failures` are `{error, picked?}`; `retry` resends those that may pass.
 */
export function usePhotoUploads({ count, onUploaded }) {
  const [waiting, setWaiting] = useState(0);
  const [failures, setFailures] = useState([]);
  const room = PHOTO_COUNT.max - count - waiting;
  const fail = (failure) => setFailures((earlier) => [...earlier, failure]);

  async function upload(photos) {
    const accepted = photos.slice(0, Math.max(room, 0));
    setFailures(photos.length > accepted.length ? [TOO_MANY] : []);
    setWaiting((before) => before + accepted.length);
    for (const picked of accepted) {
      await uploadPhoto(picked).then(onUploaded, (error) => fail({ error, picked }));
      setWaiting((before) => before - 1);
    }
  }

  async function add() {
    if (room <= 0) return setFailures([TOO_MANY]);
    await choosePhotos(room).then(
      (photos) => photos.length > 0 && upload(photos),
      (error) => setFailures([{ error }])
    );
  }

  const retryable = failures.filter(({ error }) => error.retryable).map(({ picked }) => picked);

  return {
    waiting,
    failures,
    add,
    retry: retryable.length > 0 && waiting === 0 ? () => upload(retryable) : null,
    dismissRefusals: () => setFailures((all) => all.filter(({ error }) => error.retryable)),
  };
}
