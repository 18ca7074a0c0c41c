import {
  FIVE_FAVOURITE_IDS,
  TWENTY_INTERCHANGE_IDS,
} from '@dev/scenarios/scenarios';
import { getLabels, pressControl, renderApp } from '@tests/support/render-app';
import { screen } from 'expo-router/testing-library';

const EMPTY_STATE_TEXT = 'Save a station or line with ☆';

describe('Acceptance check 1: fresh install, online', () => {
  it('shows the empty Dashboard without asking for a sign-in', async () => {
    await renderApp('/');

    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeVisible();
    expect(screen.queryByText(/sign|log in/i)).toBeNull();
  });

  it.each([
    ['Search', '/search'],
    ['Status', '/status'],
  ])('opens %s from the empty state', async (buttonName, expectedPath) => {
    await renderApp('/');

    await pressControl(buttonName);

    expect(screen).toHavePathname(expectedPath);
  });
});

describe('Acceptance check 2: saving a station', () => {
  it('shows the saved station on the Dashboard with its arrivals', async () => {
    await renderApp('/(dashboard)/stations/HUBVXH');

    await pressControl('Save Vauxhall');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /^Vauxhall/ })).toBeVisible();
    expect(getLabels(/^Victoria line to Brixton, platform 2/)).toHaveLength(3);
  });

  it('removes the station when the star is tapped again', async () => {
    await renderApp('/(dashboard)/stations/HUBVXH');
    await pressControl('Save Vauxhall');

    await pressControl('Remove Vauxhall from saved');
    await pressControl('Back');

    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeVisible();
  });
});

describe('Acceptance check 3: favourites limit', () => {
  it('states the limit and adds nothing', async () => {
    const { storage } = await renderApp('/stations/HUBVXH', {
      favouriteIds: TWENTY_INTERCHANGE_IDS,
    });

    await pressControl('Save Vauxhall');

    expect(screen.getByText(/You can save up to 20 items/)).toBeOnTheScreen();
    expect(storage.items.get('liftline.favourites')).not.toContain('HUBVXH');
  });
});

describe('Acceptance check 12: clearing saved items', () => {
  it('returns the Dashboard to the empty state after confirmation', async () => {
    await renderApp('/settings', { favouriteIds: FIVE_FAVOURITE_IDS });

    await pressControl(/^Clear saved items/);
    await pressControl('Dashboard', 'tab');

    expect(screen.getByText(EMPTY_STATE_TEXT)).toBeVisible();
  });

  it('deletes nothing without confirmation', async () => {
    await renderApp('/settings', {
      favouriteIds: FIVE_FAVOURITE_IDS,
      requestConfirmation: async () => false,
    });

    await pressControl(/^Clear saved items/);

    expect(screen.getByText('5 items saved on this phone')).toBeVisible();
  });
});
