export const BINARY_MIME = 'application/octet-stream';

/** Raster formats only: an SVG can hold script and remote references, so it is treated as a document. */
const IMAGE_FORMATS = 'jpeg|png|gif|webp|avif|heic|heif|bmp';
const IMAGE_MIME = new RegExp(`^image/(${IMAGE_FORMATS})$`, 'i');
const IMAGE_EXTENSION = new RegExp(`\\.(jpg|${IMAGE_FORMATS})$`, 'i');

export function isImageMime(mime: string): boolean {
  return IMAGE_MIME.test(mime);
}

/** Appends the subtype of `imageMime` unless `fileName` already ends in an image extension. */
export function addImageExtension(fileName: string, imageMime: string): string {
  return IMAGE_EXTENSION.test(fileName) ? fileName : `${fileName}.${imageMime.split('/')[1]}`;
}
