const fontUrlsByPath = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

/** Registers each bundled font under its file name, which is its family name on a phone. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(fontUrlsByPath).map(
    ([path, url]) => new FontFace(path.replace(/^.*\/|\.ttf$/g, ''), `url(${url})`),
  );
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}
