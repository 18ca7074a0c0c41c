export interface PartTimeRoute {
  readonly lineId: string;
  /** The pattern is every route that calls at all of these stop ids. */
  readonly stopIds: readonly string[];
  /** The ends of a section of the pattern that does run all day. */
  readonly allDaySection?: readonly [string, string];
}

/**
 * Service patterns that the on-device router does not rely on. Model-labelled.
 * An entry can only add a change of train or remove a route, never add one.
 */
export const PART_TIME_ROUTES: readonly PartTimeRoute[] = [
  // Roding Valley to Grange Hill is normally served by a shuttle.
  {
    lineId: 'central',
    stopIds: ['940GZZLURVY'],
    allDaySection: ['940GZZLUWOF', '940GZZLUHLT'],
  },
  // Kensington (Olympia) has a regular service at weekends only.
  { lineId: 'district', stopIds: ['940GZZLUKOY'] },
  // Edgware Road trains normally run to Wimbledon, not through Turnham Green.
  { lineId: 'district', stopIds: ['940GZZLUERC', '940GZZLUTNG'] },
  // Morden trains run through Charing Cross at peak times only.
  { lineId: 'northern', stopIds: ['940GZZLUMDN', '940GZZLUCHX'] },
  // Mill Hill East is served by a shuttle at some hours.
  {
    lineId: 'northern',
    stopIds: ['940GZZLUMHL'],
    allDaySection: ['940GZZLUFYC', '940GZZLUMHL'],
  },
  // Piccadilly line trains end at Rayners Lane at some hours.
  {
    lineId: 'piccadilly',
    stopIds: ['940GZZLUUXB'],
    allDaySection: ['940GZZLUCKS', '940GZZLURYL'],
  },
  // Stratford trains run beyond Canary Wharf at peak times only.
  {
    lineId: 'dlr',
    stopIds: ['940GZZDLSTD', '940GZZDLLEW'],
    allDaySection: ['940GZZDLSTD', '940GZZDLCAN'],
  },
  // Few trains use the main-line platforms at Liverpool Street and Paddington.
  { lineId: 'elizabeth', stopIds: ['910GLIVST'] },
  { lineId: 'elizabeth', stopIds: ['910GPADTON'] },
  // Shenfield trains normally serve Terminal 5, and Abbey Wood trains Terminal 4.
  { lineId: 'elizabeth', stopIds: ['910GSHENFLD', '910GHTRWTM4'] },
  { lineId: 'elizabeth', stopIds: ['910GABWDXR', '910GHTRWTM5'] },
  // New Cross and Clapham Junction trains normally start at Dalston Junction.
  {
    lineId: 'windrush',
    stopIds: ['910GNWCRELL'],
    allDaySection: ['910GDALS', '910GNWCRELL'],
  },
  {
    lineId: 'windrush',
    stopIds: ['910GCLPHMJ1'],
    allDaySection: ['910GDALS', '910GCLPHMJ1'],
  },
];
