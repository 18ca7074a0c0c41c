import { access } from './en/access';
import { arrivals } from './en/arrivals';
import { common } from './en/common';
import { dashboard } from './en/dashboard';
import { guides } from './en/guides';
import { interchanges } from './en/interchanges';
import { journeys } from './en/journeys';
import { lineStatus } from './en/line-status';
import { liveData } from './en/live-data';
import { map } from './en/map';
import { more } from './en/more';
import { search } from './en/search';
import { station } from './en/station';
import { toilets } from './en/toilets';

/** All text that users see. An entry that takes values is a function. */
export const strings = {
  access,
  arrivals,
  common,
  dashboard,
  guides,
  interchanges,
  journeys,
  lineStatus,
  liveData,
  map,
  more,
  search,
  station,
  toilets,
} as const;
