import type { CreatedFramie } from '../../src/api/generated';
import type { Position } from '../../src/lib/geo';
import { offsetPosition } from './positions';
import type { TestUser } from './TestUser';

/** Starts an adventure with "Old mill" at `millPosition` and "Water tower" 900 m east of it. */
export async function createActiveAdventure(
  user: TestUser,
  millPosition: Position,
): Promise<{ link: string; tower: CreatedFramie }> {
  const mill = await user.createFramie({ ...millPosition, title: 'Old mill' });
  const tower = await user.createFramie({
    ...offsetPosition(millPosition, { eastM: 900 }),
    title: 'Water tower',
  });
  const { id } = await user.createAdventure([mill, tower], { isStarted: true });
  return { link: `framewalk://a/${id}`, tower };
}
