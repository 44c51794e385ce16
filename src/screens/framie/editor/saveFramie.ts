import { saveFramieChanges } from '../../../api/framies';
import type { FramieDetail, FramieUpdate } from '../../../api/generated';
import { getCoverPhotoId, getDraftPhotoFileName } from '../../../offline/drafts/framieDraft';
import { enqueueFramie, enqueueFramieCover } from '../../../offline/uploads/enqueue';
import type { FileStorage } from '../../../services/storage';
import { type FramieValues } from './framieForm';

/** The fields that differ from `framie`. A locked position is never sent. */
function listChanges(framie: FramieDetail, values: FramieValues): FramieUpdate {
  const { title, description, category, position } = values;
  const hasMovedPin = position.lat !== framie.lat || position.lng !== framie.lng;
  return {
    ...(title !== framie.title && { title }),
    ...(description !== framie.description && { description }),
    ...(category !== framie.category && { category }),
    ...(hasMovedPin && !framie.isPositionLocked && position),
  };
}

/**
 * Creates a framie, or updates `framie`, and resolves with its id. A new framie and a new cover go
 * through the upload queue, so they need no connection; other changes do.
 */
export async function saveFramie(
  files: FileStorage,
  framie: FramieDetail | null,
  values: FramieValues,
): Promise<string> {
  const photoId = getCoverPhotoId(values);
  const photoUri = photoId && files.getFileUri(getDraftPhotoFileName(photoId));

  if (!framie) {
    if (!photoId || !photoUri) {
      throw new Error('A new framie requires cover.photoId');
    }
    const { title, description, category, position } = values;
    const fields = { title, description, category, ...position };
    // A kill during the save can leave the draft behind. The same id makes a second save a replay.
    return (await enqueueFramie({ id: photoId, photoUri, fields })).framieId;
  }

  const changes = listChanges(framie, values);
  if (Object.keys(changes).length > 0) {
    await saveFramieChanges(framie.id, changes);
  }
  if (photoUri) {
    await enqueueFramieCover({ framieId: framie.id, title: values.title, photoUri });
  }
  return framie.id;
}
