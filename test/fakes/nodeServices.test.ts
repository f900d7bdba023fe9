import { strToU8, zipSync } from 'fflate';

import { createTestServices } from '../support/createTestServices';

describe('the Node file system', () => {
  it('rejects a path outside the storage root', async () => {
    const { fileSystem } = createTestServices();

    await expect(fileSystem.writeFile('../a', 'text')).rejects.toMatchObject({ code: 'invalidArgument' });
  });

  it('reports a missing file as fileMissing', async () => {
    const { fileSystem } = createTestServices();

    await expect(fileSystem.readText('a')).rejects.toMatchObject({ code: 'fileMissing' });
  });

  it('refuses to move a directory onto an empty one, as the phone does', async () => {
    const { fileSystem } = createTestServices();
    await fileSystem.createDirectory('a');
    await fileSystem.createDirectory('b');

    await expect(fileSystem.move('a', 'b')).rejects.toMatchObject({ code: 'writeFailed' });
  });
});

describe('the Node database', () => {
  it('rolls back a transaction in which a statement fails', async () => {
    const { database } = createTestServices();
    await database.runTransaction([{ sql: 'CREATE TABLE items (id PRIMARY KEY)', parameters: [] }]);
    const insert = { sql: 'INSERT INTO items VALUES (?)', parameters: [1] };

    await expect(database.runTransaction([insert, insert])).rejects.toMatchObject({ code: 'databaseFailed' });

    expect(await database.selectRows('SELECT * FROM items')).toEqual([]);
  });
});

describe('the Node ZIP archiver', () => {
  it('extracts what it archived', async () => {
    const { fileSystem, zipArchiver } = createTestServices();
    await fileSystem.createDirectory('source/frames');
    await fileSystem.writeFile('source/frames/a.txt', 'text');

    await zipArchiver.createArchive('source', 'a.zip');
    await zipArchiver.extractArchive('a.zip', 'output');

    expect(await fileSystem.readText('output/frames/a.txt')).toBe('text');
  });

  it('refuses an entry outside the output directory', async () => {
    const { fileSystem, zipArchiver } = createTestServices();
    await fileSystem.writeFile('a.zip', zipSync({ '../a.txt': strToU8('text') }));

    await expect(zipArchiver.extractArchive('a.zip', 'output')).rejects.toMatchObject({
      code: 'archiveUnsafeEntry',
    });
  });
});
