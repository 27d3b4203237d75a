// A photo waiting to be sent is too large for localStorage, so it waits in IndexedDB.
const STORE = 'photos';

async function withStore(act) {
  const opening = indexedDB.open('outbox');
  opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
  await new Promise((resolve, reject) =>
    Object.assign(opening, { onsuccess: resolve, onerror: reject })
  );
  const transaction = opening.result.transaction(STORE, 'readwrite');
  const request = act(transaction.objectStore(STORE));
  opening.result.close();
  await new Promise((resolve, reject) =>
    Object.assign(transaction, { oncomplete: resolve, onabort: reject })
  );
  return request.result;
}

export async function keepPhoto(id, uri) {
  const blob = await (await fetch(uri)).blob();
  await withStore((store) => store.put(blob, id));
}

export const keptPhotoUri = async (id) =>
  URL.createObjectURL(await withStore((store) => store.get(id)));

export const dropKeptPhoto = (id) => withStore((store) => store.delete(id));

export const dropKeptPhotos = () => withStore((store) => store.clear());
