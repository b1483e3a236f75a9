// Paths are relative to the document directory, whose absolute location changes across iOS updates.

export function getPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

export function getThumbnailPath(photoId: string): string {
  return `thumbnails/${photoId}.jpg`;
}

export function getSignaturePath(fileId: string): string {
  return `signatures/${fileId}.svg`;
}

export function getLogoPath(fileId: string): string {
  return `logos/${fileId}.png`;
}
