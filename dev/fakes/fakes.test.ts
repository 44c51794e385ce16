import { createFakeServices } from '.';

test('rolls back a transaction whose task throws', async () => {
  const { database } = await createFakeServices();
  database.executeScript('CREATE TABLE item (name TEXT NOT NULL)');

  const insertItems = () =>
    database.runTransaction(() => {
      database.execute('INSERT INTO item VALUES (?)', ['first']);
      database.execute('INSERT INTO item VALUES (?)', [null]);
    });

  expect(insertItems).toThrow('NOT NULL');
  expect(database.selectRows('SELECT * FROM item')).toEqual([]);
});

test('keeps a file when the documents directory moves', async () => {
  const { files, createUuid } = await createFakeServices();
  const fileName = `${createUuid()}.txt`;
  await files.writeTextFile(fileName, 'content');

  files.documentsUri = 'file:///moved/';

  const blob = await files.readUri(files.getFileUri(fileName));
  expect(await blob.text()).toBe('content');
});

test('does not prompt for a blocked permission', async () => {
  const { permissions } = await createFakeServices({ permissions: { camera: 'blocked' } });

  expect(await permissions.requestPermission('camera')).toBe('blocked');
});
