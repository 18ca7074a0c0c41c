/** The height of the strip below the app. Screenshots crop it off. */
export const SCENARIO_CONTROL_HEIGHT = 28;
