import { saveFramieChanges } from '../../../api/framies';
import type { FramieDetail, FramieUpdate } from '../../../api/generated';
import { enqueueFramie, enqueueFramieCover } from '../../../offline/uploads/enqueue';
import type { FileStorage } from '../../../services/storage';
import { type FramieValues, getCoverFileName } from './framieForm';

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
  const fileName = getCoverFileName(values);
  const photoUri = fileName && files.getFileUri(fileName);

  if (!framie) {
    if (!photoUri) {
      throw new Error('A new framie requires cover.fileName');
    }
    const { title, description, category, position } = values;
    const fields = { title, description, category, ...position };
    return (await enqueueFramie({ photoUri, fields })).framieId;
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
