import { zAdventureCreate } from '../api/generated/zod.gen';
import { createTitleSchema } from './validation';

const titleSchema = createTitleSchema(zAdventureCreate.shape.title);

test('removes pasted control characters and outer spaces from a title', () => {
  expect(titleSchema.parse(' Old\u0000 town\u001b ')).toBe('Old town');
});

test('names the limits for a title that is too long', () => {
  const { error } = titleSchema.safeParse('a'.repeat(61));

  expect(error?.issues[0]?.message).toBe('Use between 3 and 60 characters.');
});
