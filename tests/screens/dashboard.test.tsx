import { createOutage } from '@dev/fakes/fixtures';
import {
  advanceTime,
  getLabels,
  pressControl,
  renderApp,
} from '@tests/support/render-app';
import { createStubbedTfl } from '@tests/support/tfl';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

const LINE_IDS = ['central', 'circle', 'victoria'];

const getLineNames = () =>
  getLabels(/Good service$/).map((label) => label.split(' ')[0]);

async function performAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

it.each([
  ['HUBVXH', /^Vauxhall/, '/stations/HUBVXH'],
  ['circle', /^Circle line/, '/lines/circle'],
])('opens %s from its card', async (refId, name, expectedPath) => {
  await renderApp('/dashboard', { favouriteIds: [refId] });

  await pressControl(name);

  expect(screen).toHavePathname(expectedPath);
});

it('summarises an outage on the station card', async () => {
  await renderApp('/dashboard', {
    favouriteIds: ['HUBZCW'],
    liveData: { outages: [createOutage(['HUBZCW-Lift-4'])] },
  });

  expect(
    screen.getByText(
      'Lift 4 is out: street to ticket hall. Changing lines is still step-free.'
    )
  ).toBeVisible();
});

it.each([
  ['moveUp', ['Circle', 'Central', 'Victoria']],
  ['moveDown', ['Central', 'Victoria', 'Circle']],
  ['remove', ['Central', 'Victoria']],
])('offers the accessibility action %s', async (actionName, expectedNames) => {
  await renderApp('/dashboard', { favouriteIds: LINE_IDS });

  await performAction(/^Circle/, actionName);

  expect(getLineNames()).toEqual(expectedNames);
});

it('undoes a removal', async () => {
  await renderApp('/dashboard', { favouriteIds: LINE_IDS });
  await performAction(/^Circle/, 'remove');

  await pressControl('Undo');

  expect(getLineNames()).toEqual(['Central', 'Circle', 'Victoria']);
});

it('keeps the order after a restart', async () => {
  const { storage } = await renderApp('/dashboard', { favouriteIds: LINE_IDS });
  await performAction(/^Circle/, 'moveUp');
  screen.unmount();

  await renderApp('/dashboard', { storage });

  expect(getLineNames()).toEqual(['Circle', 'Central', 'Victoria']);
});

it('removes a favourite whose station has left the dataset', async () => {
  await renderApp('/dashboard', { favouriteIds: ['HUBXYZ'] });

  await pressControl(/^Saved station/);

  expect(screen.getByText('Save a station or line with ☆')).toBeVisible();
});

it('requests arrivals on pull to refresh', async () => {
  const { fetch } = await renderApp('/dashboard', {
    favouriteIds: ['HUBVXH'],
    ...createStubbedTfl(() => []),
  });
  fetch.mockClear();

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(fetch).toHaveBeenCalledWith(
    expect.stringContaining('940GZZLUVXL/Arrivals'),
    expect.anything()
  );
});

it('polls only the cards on screen', async () => {
  const { fetch } = await renderApp('/dashboard', {
    favouriteIds: ['HUBVXH', 'HUBBRX'],
    ...createStubbedTfl(() => []),
  });
  act(() =>
    screen
      .UNSAFE_getByType(DraggableFlatList)
      .props.onViewableItemsChanged({ viewableItems: [{ key: 'favourite-1' }] })
  );
  fetch.mockClear();

  await advanceTime(31_000);

  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    expect.stringContaining('940GZZLUBXN'),
  ]);
});
