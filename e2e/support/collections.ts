import { randomUUID } from 'node:crypto';

import {
  createCollection,
  type CreatedMatch,
  type OwnAdventure,
  type SavedCollection,
  type Visibility,
} from '../../src/api/generated';
import type { Position } from '../../src/lib/geo';
import type { Device } from './Device';
import { getButton } from './locators';
import { offsetPosition } from './positions';
import type { TestUser } from './TestUser';

const STOPS = [
  { title: 'Stone bridge', photo: 'pont-du-gard.jpg' },
  { title: 'Cliff village', photo: 'rocamadour.jpg' },
  { title: 'Roman arena', photo: 'arles-amphitheatre.jpg' },
];

/** Completes an adventure whose stops are Stone bridge, Cliff village and Roman arena. */
export async function createCompletedAdventure(
  user: TestUser,
  origin: Position,
): Promise<{ adventure: OwnAdventure; matches: CreatedMatch[] }> {
  const framies = [];
  for (const [index, { title }] of STOPS.entries()) {
    framies.push(
      await user.createFramie({ ...offsetPosition(origin, { northM: index * 300 }), title }),
    );
  }
  const adventure = await user.createAdventure(framies, { isStarted: true });
  const matches = [];
  for (const [index, framie] of framies.entries()) {
    matches.push(await user.createMatch(framie, { photo: STOPS[index]?.photo }));
  }
  return { adventure, matches };
}

/** A collection of the three photos of `createCompletedAdventure`, with a unique title. */
export async function createFilledCollection(
  user: TestUser,
  origin: Position,
  visibility: Visibility,
): Promise<SavedCollection> {
  const { matches } = await createCompletedAdventure(user, origin);
  const id = randomUUID();
  const { data } = await createCollection({
    client: user.client,
    body: {
      id,
      title: `Collection ${id.slice(0, 8)}`,
      visibility,
      matchIds: matches.map((match) => match.id),
    },
  });
  return data;
}

/** Completes an adventure, then launches the app and opens the editor for its collection. */
export async function openCollectionEditor(
  device: Device,
  user: TestUser,
  origin: Position,
): Promise<void> {
  const { adventure } = await createCompletedAdventure(user, origin);
  await device.launchApp(`framewalk://a/${adventure.id}`);
  await getButton(device.page, 'Make a collection').click();
}
