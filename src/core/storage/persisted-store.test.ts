import { createMemoryStorage } from '@dev/fakes/storage';

import { createPersistedStore } from './persisted-store';

const STORED_TEXT = JSON.stringify({ state: ['a'], version: 1 });

const flushPromises = () => new Promise(setImmediate);

function createListStore(storage) {
  const onSaveError = jest.fn();
  return {
    onSaveError,
    store: createPersistedStore(
      { storage, onSaveError },
      'list',
      (value) => value ?? []
    ),
  };
}

async function loadThenSave(storage) {
  const result = createListStore(storage);
  await flushPromises();
  result.store.setState({ value: ['b'] });
  await flushPromises();
  return result;
}

it('writes the value with its format version', async () => {
  const storage = createMemoryStorage();

  await loadThenSave(storage);

  expect(JSON.parse(storage.items.get('list'))).toEqual({
    state: ['b'],
    version: 1,
  });
});

it('does not overwrite stored data before reading it', async () => {
  const storage = createMemoryStorage({ list: STORED_TEXT });

  createListStore(storage).store.setState({ value: [] });
  await flushPromises();

  expect(storage.items.get('list')).toBe(STORED_TEXT);
});

it('keeps a copy of corrupt data before replacing it', async () => {
  const storage = createMemoryStorage({ list: '{"state":["a' });

  await loadThenSave(storage);

  expect(storage.items.get('list.corrupt')).toBe('{"state":["a');
});

it('does not overwrite data that it failed to read', async () => {
  const storage = {
    ...createMemoryStorage({ list: STORED_TEXT }),
    getItem: () => Promise.reject(new Error('I/O error')),
  };

  const { onSaveError } = await loadThenSave(storage);

  expect(storage.items.get('list')).toBe(STORED_TEXT);
  expect(onSaveError).toHaveBeenCalledWith('unreadable');
});

it('reads data from a newer version', async () => {
  const { store } = createListStore(
    createMemoryStorage({ list: JSON.stringify({ state: ['a'], version: 2 }) })
  );

  await flushPromises();

  expect(store.getState()).toEqual({ status: 'ready', value: ['a'] });
});

it('does not overwrite data from a newer version', async () => {
  const newerText = JSON.stringify({ state: ['a'], version: 2 });
  const storage = createMemoryStorage({ list: newerText });

  const { onSaveError } = await loadThenSave(storage);

  expect(storage.items.get('list')).toBe(newerText);
  expect(onSaveError).toHaveBeenCalledWith('newerVersion');
});

it('reports full storage and keeps the value in memory', async () => {
  const storage = {
    ...createMemoryStorage({ list: STORED_TEXT }),
    setItem: () => Promise.reject(new Error('Disk full')),
  };

  const { store, onSaveError } = await loadThenSave(storage);

  expect(store.getState().value).toEqual(['b']);
  expect(onSaveError).toHaveBeenCalledWith('writeFailed');
});
