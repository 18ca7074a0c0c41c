export const station = {
  zone: (zone: string) => `Zone ${zone}`,
  outsideZones: 'Outside the fare zones',
  modes: {
    tube: 'Underground',
    elizabeth: 'Elizabeth line',
    dlr: 'DLR',
    overground: 'Overground',
  },
  entrances: 'Entrances',
  entranceName: ({
    name,
    isNameEstimated,
  }: {
    readonly name?: string;
    readonly isNameEstimated: boolean;
  }) => {
    if (!name) return 'Entrance, street unknown';
    return isNameEstimated ? `Near ${name}` : name;
  },
  sharedStreetNote:
    'A street can have several entrances. Look for the step-free signs.',
  facilitiesTitle: 'Facilities',
  noFacilities: 'TfL lists no facilities for this station.',
  facilities: {
    blueBadgeParking: 'Blue Badge parking',
    busStation: 'Bus interchange',
    carPark: 'Car park',
    cashMachine: 'Cash machine',
    helpPoint: 'Help Points',
    nationalRail: 'National Rail',
    pier: 'River pier',
    taxiRank: 'Taxi rank',
    waitingRoom: 'Waiting room',
    wifi: 'Wi-Fi',
  },
} as const;
