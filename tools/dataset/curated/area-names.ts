/**
 * Names by station id and area code, where the code alone does not give the
 * name. Model-labelled from outage messages that name a lift's landings.
 */
export const CURATED_AREA_NAMES: Readonly<
  Record<string, Readonly<Record<string, string>>>
> = {
  '940GZZDLRVC': { BookH: 'the footbridge' },
  HUBCAW: { 'DLR M': 'the DLR concourse' },
  HUBLST: { RPL: 'the National Rail concourse' },
  HUBZCW: { RLY: 'the ticket hall' },
};
