export const BINARY_MIME = 'application/octet-stream';

/** Raster formats only: an SVG can hold script and remote references, so it is treated as a document. */
export function isImageMime(mime: string): boolean {
  return /^image\/(jpeg|png|gif|webp|avif|heic|heif|bmp)$/i.test(mime);
}
