// expo-image-picker drops the whole choice if the browser knows no type for one file, as with HEIC.
async function describe(file) {
  const uri = URL.createObjectURL(file);
  const image = Object.assign(new Image(), { src: uri });
  await new Promise((resolve) => Object.assign(image, { onload: resolve, onerror: resolve }));
  return {
    uri,
    width: image.naturalWidth,
    height: image.naturalHeight,
    mimeType: file.type,
    fileName: file.name,
    fileSize: file.size,
  };
}

export async function choosePhotos(limit) {
  const input = document.body.appendChild(document.createElement('input'));
  Object.assign(input, {
    type: 'file',
    accept: 'image/*,.heic',
    multiple: limit > 1,
    hidden: true,
  });
  await new Promise((resolve) =>
    Object.assign(input, { onchange: resolve, oncancel: resolve }).click()
  );
  input.remove();
  return Promise.all([...input.files].map(describe));
}
