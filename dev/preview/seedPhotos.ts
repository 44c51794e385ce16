const photoUrlsByPath = import.meta.glob<string>('../../server/dev/seed/photos/*.jpg', {
  eager: true,
  import: 'default',
  query: '?url',
});

const photoUrlsByFileName = new Map(
  Object.entries(photoUrlsByPath).map(([path, url]) => [path.replace(/^.*\//, ''), url]),
);

export const SEED_PHOTO_FILE_NAMES = [...photoUrlsByFileName.keys()];

export function getSeedPhotoUrl(fileName: string): string {
  const url = photoUrlsByFileName.get(fileName);
  if (!url) {
    throw new Error(`No seed photo has fileName=${fileName}`);
  }
  return url;
}
