/** The number of photos in each row of the mosaic. It repeats. */
const ROW_PATTERN = [1, 2, 2];

/** The photo indexes of each row. A last photo without a neighbour gets a row of its own. */
export function createMosaicRows(photoCount: number): number[][] {
  const rows: number[][] = [];
  let nextIndex = 0;
  while (nextIndex < photoCount) {
    const length = Math.min(ROW_PATTERN[rows.length % ROW_PATTERN.length]!, photoCount - nextIndex);
    rows.push(Array.from({ length }, (_, offset) => nextIndex + offset));
    nextIndex += length;
  }
  return rows;
}
