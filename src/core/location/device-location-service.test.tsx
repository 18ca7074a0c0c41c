import * as Location from 'expo-location';
import { err, ok } from 'neverthrow';

import { deviceLocationService } from './device-location-service';

jest.mock('expo-location');

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 51.5, longitude: -0.1 },
  });
});

it('returns the position', async () => {
  expect(await deviceLocationService.getPosition()).toEqual(
    ok({ lat: 51.5, lon: -0.1 })
  );
});

it.each([
  [true, 'denied'],
  [false, 'blocked'],
])(
  'reports a refusal with canAskAgain %s as %s',
  async (canAskAgain, expectedError) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain,
    });

    expect(await deviceLocationService.getPosition()).toEqual(
      err(expectedError)
    );
  }
);

it('reports location services that are switched off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await deviceLocationService.getPosition()).toEqual(err('disabled'));
});

it('times out after 10 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = deviceLocationService.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual(err('timeout'));
});

it('reports a native error as unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('No provider'));

  expect(await deviceLocationService.getPosition()).toEqual(err('unavailable'));
});
