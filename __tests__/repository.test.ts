import { createMemoryRepository } from '@/lib/storage/memory-repository';
import { openSqliteRepository } from '@/lib/storage/sqlite-repository';
import { ALL_RECORDS, file, project, readAll, saveAll } from './support/sample-records';
import { openSqlite } from './support/sqlite';

describe.each([
  ['in memory', async () => createMemoryRepository()],
  ['on SQLite', async () => openSqliteRepository(await openSqlite())],
])('the repository %s', (_, open) => {
  let repository;
  const getFile = (id) => repository.read((tables) => tables.files.get(id));

  beforeEach(async () => {
    repository = await open();
    await saveAll(repository);
  });

  test('gives back what was saved', async () => {
    expect(await readAll(repository)).toEqual(ALL_RECORDS);
    expect([await getFile('f'), await getFile('none')]).toEqual([file, undefined]);
  });

  test('lists files without their text, in the order added', async () => {
    const many = Array.from({ length: 120 }, (_, index) => ({
      ...file,
      id: `id${120 - index}`,
      name: `n${120 - index}`,
    }));
    await repository.write((tables) => tables.files.save(...many));
    const summaries = await repository.read((tables) => tables.files.listSummaries('p'));
    expect(summaries).toEqual([file, ...many].map((each) => ({ ...each, content: undefined })));
  });

  test('saving a project again keeps what belongs to it', async () => {
    await repository.write((tables) => tables.projects.save({ ...project, name: 'Tavern' }));
    expect(await readAll(repository)).toEqual({
      ...ALL_RECORDS,
      projects: [{ ...project, name: 'Tavern', fileCount: 1 }],
    });
  });

  test('deleting a project removes all of its records, and a late update brings none back', async () => {
    await repository.write((tables) => tables.projects.delete('p'));
    await repository.write((tables) => tables.files.update('f', { content: 'late' }));
    expect(Object.values(await readAll(repository)).flat()).toEqual([]);
  });

  test.each([
    ['a taken name', { id: 'other' }],
    ['no project', { id: 'other', projectId: 'none' }],
  ])('a write that fails on %s changes nothing', async (_, changes) => {
    const write = repository.write(async (tables) => {
      await tables.files.update('f', { content: 'half' });
      await tables.files.save({ ...file, ...changes });
    });
    await expect(write).rejects.toThrow();
    expect(await readAll(repository)).toEqual(ALL_RECORDS);
  });

  test('updates many records at once, each in its own fields', async () => {
    const files = Array.from({ length: 120 }, (_, n) => ({ ...file, id: `f${n}`, name: `n${n}`, content: '' }));
    const kinds = [{ content: "'1'", isSecondVersion: true }, { sourcePath: null, cursor: 7 }, { content: '007' }, {}];
    const changes = new Map([...files.map(({ id }, n) => [id, kinds[n % 4]]), ['gone', kinds[0]]]);
    const leftBehind = [{ path: 'a', hash: 'b' }];
    await repository.write(async (tables) => {
      await tables.files.save(...files);
      await tables.files.updateEach(changes);
      await tables.projects.updateEach(new Map([['p', { leftBehind, folderAlignment: null }]]));
    });
    const stored = await readAll(repository);
    expect(stored.files).toEqual([file, ...files.map((each) => ({ ...each, ...changes.get(each.id) }))]);
    expect(stored.projects).toMatchObject([{ leftBehind, folderAlignment: null }]);
  });

  test('writes land in the order asked for', async () => {
    const slow = repository.write(async (tables) => {
      await new Promise((resume) => setTimeout(resume, 5));
      await tables.files.update('f', { content: 'first' });
    });
    await Promise.all([slow, repository.write((tables) => tables.files.update('f', { content: 'second' }))]);
    expect((await getFile('f')).content).toBe('second');
  });
});
