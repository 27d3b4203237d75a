/** A local file as a form part. React Native streams it from its address. */
export const filePart = async ({ uri, mimeType }) => ({
  uri,
  name: 'photo',
  type: mimeType ?? 'application/octet-stream',
});
