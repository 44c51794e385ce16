import type { ResizeOptions } from '../../../src/services/photos';

/** Resolves with a blob URL, which a reload invalidates as a phone clears its temporary files. */
export async function resizePhoto(photo: Blob, options: ResizeOptions): Promise<string> {
  const bitmap = await createImageBitmap(photo);
  const scale = Math.min(1, options.maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality });
  return URL.createObjectURL(jpeg);
}
