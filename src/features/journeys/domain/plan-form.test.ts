import { NOW_MS } from '@tests/support/network';

import { validatePlanForm } from './plan-form';

it.each([
  [-60, 'timeOutOfRange'],
  [0, undefined],
  [7 * 24 * 60, undefined],
  [7 * 24 * 60 + 1, 'timeOutOfRange'],
])(
  'gives a time %i minutes from now the error %s',
  (offsetMinutes, expectedError) => {
    const time = {
      timeIs: 'departing',
      timeMs: NOW_MS + offsetMinutes * 60_000,
    };

    expect(
      validatePlanForm({ from: 'HUBBRX', to: 'HUBSRA', time }, NOW_MS)
    ).toBe(expectedError);
  }
);

it('needs both stations', () => {
  expect(validatePlanForm({ from: 'HUBBRX' }, NOW_MS)).toBe('incomplete');
});
