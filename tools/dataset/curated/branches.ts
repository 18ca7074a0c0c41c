type BranchWaypoints = Readonly<Record<string, readonly string[]>>;

/**
 * The strips of Line Detail: station ids to pass through, by line and branch
 * name. A line that is not listed has one branch. The compiler checks that the
 * branches of a line cover all of its track.
 */
export const BRANCH_WAYPOINTS: Readonly<Record<string, BranchWaypoints>> = {
  central: {
    Epping: ['940GZZLUEPG', 'HUBWRU'],
    'Ealing Broadway': ['HUBEAL', '940GZZLULYS'],
    'Hainault loop': [
      'HUBSRA',
      '940GZZLUNBP',
      '940GZZLUHLT',
      '940GZZLUWOF',
      '940GZZLULYS',
    ],
  },
  circle: {
    Circle: ['HUBHMS', 'HUBKGX', '940GZZLUTWH', 'HUBVIC', '940GZZLUERC'],
  },
  district: {
    Richmond: ['HUBRMD', 'HUBUPM'],
    'Ealing Broadway': ['HUBEAL', 'HUBUPM'],
    Wimbledon: ['HUBWIM', '940GZZLUERC'],
    Olympia: ['HUBKPA', '940GZZLUHSK'],
  },
  metropolitan: {
    Uxbridge: ['940GZZLUUXB', '940GZZLUALD'],
    Amersham: ['HUBAMR', '940GZZLUALD'],
    Chesham: ['940GZZLUCSM', '940GZZLUALD'],
    Watford: ['940GZZLUWAF', '940GZZLUALD'],
  },
  northern: {
    'Edgware via Bank': ['940GZZLUEGW', 'HUBKGX', 'HUBBAN', '940GZZLUMDN'],
    'High Barnet via Charing Cross': [
      '940GZZLUHBT',
      '940GZZLUMTC',
      'HUBCHX',
      '940GZZBPSUST',
    ],
    'Mill Hill East': ['940GZZLUMHL', '940GZZLUCTN'],
  },
  piccadilly: {
    'Heathrow T5': ['HUBHX5', '940GZZLUCKS'],
    'Heathrow T4 loop': ['940GZZLUACT', 'HUBHX4', 'HUBH13', '940GZZLUHNX'],
    Uxbridge: ['940GZZLUUXB', '940GZZLUCKS'],
  },
  elizabeth: {
    'Reading to Abbey Wood': ['910GRDNGSTN', 'HUBZWL', 'HUBABW'],
    'Heathrow T5 to Shenfield': ['HUBHX5', 'HUBZWL', '910GSHENFLD'],
    'Heathrow T4': ['HUBHX4', 'HUBPAD'],
    'Liverpool Street main line': ['HUBLST', '910GSHENFLD'],
  },
  dlr: {
    'Bank to Lewisham': ['HUBBAN', 'HUBLEW'],
    'Lewisham to Bank': ['HUBLEW', '940GZZDLWIQ', 'HUBBAN'],
    Beckton: ['HUBTOG', '940GZZDLBEC'],
    'Woolwich Arsenal': ['940GZZDLSIT', 'HUBWWA'],
    'Stratford to Canary Wharf': ['HUBSRA', '940GZZDLWIQ', 'HUBCAW'],
  },
  mildmay: {
    Richmond: ['HUBRMD', 'HUBSRA'],
    'Clapham Junction': ['HUBCLJ', 'HUBSRA'],
  },
  weaver: {
    Chingford: ['910GCHINGFD', 'HUBLST'],
    'Enfield Town': ['910GENFLDTN', '910GLONFLDS', '910GCAMHTH', 'HUBLST'],
    Cheshunt: ['910GCHESHNT', '910GLONFLDS', '910GCAMHTH', 'HUBLST'],
  },
  windrush: {
    'West Croydon': ['HUBWCY', 'HUBHHY'],
    'Crystal Palace': ['HUBCYP', 'HUBHHY'],
    'Clapham Junction': ['HUBCLJ', 'HUBHHY'],
    'New Cross': ['HUBNWX', 'HUBHHY'],
  },
};
