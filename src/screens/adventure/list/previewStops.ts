import type { OwnAdventureSummary, OwnStop } from '../../../api/generated';

/** The first stops of an active adventure. The next open stop replaces the last if it is absent. */
export function selectPreviewStops({ previewStops, nextStop }: OwnAdventureSummary): OwnStop[] {
  if (!nextStop || previewStops.some(({ framieId }) => framieId === nextStop.framieId)) {
    return previewStops;
  }
  return [...previewStops.slice(0, -1), nextStop];
}
