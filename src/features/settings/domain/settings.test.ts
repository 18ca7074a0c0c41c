import { parseSettings } from './settings';

it('loads settings that were stored without the plain font field', () => {
  const settings = parseSettings({
    startTab: 'map',
    stepFreeDefault: true,
    lastPlanStepFree: true,
  });

  expect(settings).toMatchObject({
    startTab: 'map',
    stepFreeDefault: true,
    lastPlanStepFree: true,
    plainBoardFont: false,
  });
});

it('keeps the valid fields beside an invalid one', () => {
  expect(
    parseSettings({ startTab: 'shop', stepFreeDefault: true })
  ).toMatchObject({ startTab: 'dashboard', stepFreeDefault: true });
});

it.each([undefined, null, 'text', 7])(
  'returns the defaults for %p',
  (storedValue) => {
    expect(parseSettings(storedValue)).toEqual(parseSettings({}));
  }
);
