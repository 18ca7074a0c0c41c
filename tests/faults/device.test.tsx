import {
  createMemoryStorage,
  createStorageWithFavourites,
} from '@dev/fakes/storage';
import { pressControl, renderApp } from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';

it('keeps the favourites when the settings and the cache are corrupt', async () => {
  const storage = createStorageWithFavourites(['HUBVXH']);
  storage.items
    .set('liftline.settings', '{"sta')
    .set('liftline.cache.lifts.network', '\u0000')
    .set('liftline.cache.lifts', '7');

  await renderApp('/', { storage });

  expect(screen.getByRole('button', { name: /^Vauxhall/ })).toBeVisible();
});

it('says so when storage is full', async () => {
  await renderApp('/stations/HUBVXH', {
    storage: {
      ...createMemoryStorage(),
      setItem: () => Promise.reject(new Error('Disk full')),
    },
  });

  await pressControl('Save Vauxhall');

  expect(screen.getByText(/Couldn’t save to this phone/)).toBeOnTheScreen();
});

it('shows favourites that a newer version stored', async () => {
  const state = [
    {
      id: 'a',
      kind: 'station',
      refId: 'HUBVXH',
      position: 0,
      createdAt: '',
      nickname: 'Home',
    },
    { id: 'b', kind: 'busStop' },
  ];

  await renderApp('/', {
    storage: createMemoryStorage({
      'liftline.favourites': JSON.stringify({ state, version: 9 }),
    }),
  });

  expect(screen.getByRole('button', { name: /^Vauxhall/ })).toBeVisible();
});

describe('a render error', () => {
  async function renderBrokenMap() {
    jest.spyOn(console, 'error').mockImplementation();
    const StationMap = jest.fn(() => {
      throw new Error('Render failed');
    });
    return renderApp('/map', { StationMap });
  }

  it('shows the recovery screen', async () => {
    await renderBrokenMap();

    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  it('leaves the other tabs usable', async () => {
    await renderBrokenMap();

    await pressControl('More', 'tab');

    expect(screen.getByRole('button', { name: /^Help/ })).toBeVisible();
  });

  it('can be retried', async () => {
    const { StationMap } = await renderBrokenMap();
    StationMap.mockImplementation(() => null);

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Legend' })).toBeVisible();
  });
});
