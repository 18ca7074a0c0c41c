/**
 * Streets by station id and area code. Model-labelled from outage messages that
 * name the entrance which a lift serves, or the entrance to use in its place.
 */
export const ENTRANCE_STREETS: Readonly<
  Record<string, Readonly<Record<string, string>>>
> = {
  '910GHAYESAH': { EntrM: 'Station Road', EntrS: 'Station Approach' },
  '910GSLOUGH': { EntB: 'Brunel Way' },
  '910GTAPLOW': { EntA: 'Approach Road', EntS: 'Bath Road' },
  '940GZZDLEIN': { ASPEN: 'Nutmeg Lane', BLACK: 'Blackwall Way' },
  '940GZZDLPRE': { CONNA: 'Victoria Dock Road' },
  '940GZZDLRVC': { SEA: 'Seagull Lane', VICTO: 'Victoria Dock Road' },
  '940GZZDLSTL': { STARL: 'Manor Road', STEPH: 'Stephenson Street' },
  '940GZZLUWYP': {
    'A-BRI': 'Bridge Road',
    'D-BRI': 'Bridge Road',
    'E-STA': 'Wembley Way',
  },
  HUBABW: { FELIX: 'Felixstowe Road' },
  HUBBAN: { 'R-KWS': 'King William Street', 'T-CAN': 'Cannon Street' },
  HUBBDS: {
    'C-STR': 'Marylebone Lane',
    'D-DSC': 'Davies Street',
    'E-HSQ': 'Hanover Square',
  },
  HUBCUS: { EXCEL: 'ExCeL', VIC: 'Victoria Dock Road' },
  HUBLBG: { BOROU: 'Borough High Street', 'A-DUK': 'Duke Street Hill' },
  HUBLHS: { BRANC: 'Branch Road', BUTCH: 'Bekesbourne Street' },
  HUBLST: { 'H-EL': 'Broadgate' },
  HUBTCR: {
    'D-NPE': 'New Oxford Street',
    'F-O/C': 'Oxford Street',
    'G-DS': 'Dean Street',
  },
  HUBVIC: { CARD: 'Cardinal Place' },
  HUBZFD: { LLB: 'Long Lane' },
  '940GZZLUBBN': { LLB: 'Long Lane' },
  HUBZWL: { 'A-WHI': 'Whitechapel Road' },
};
