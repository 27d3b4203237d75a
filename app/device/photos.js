import { PHOTO_LONG_EDGE } from '@adult-dating-chat/rules/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.9;

/** A picked photo as `{uri, mimeType}`, its long edge at most 1080 px. It is never enlarged. */
export async function shrinkPhoto({ uri, width, height, mimeType }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_LONG_EDGE) {
    context.resize(width >= height ? { width: PHOTO_LONG_EDGE } : { height: PHOTO_LONG_EDGE });
  }
  // As a JPEG, a PNG's transparent parts would turn black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri: saved.uri, mimeType: `image/${format}` };
}
