import type { MapStyleElement } from 'react-native-maps';

import type { Palette } from '@/core/theme/palette';

/** Mutes the base map, so that the lines and pins stand out. */
export function getMapStyle({
  map,
  secondaryText,
}: Palette): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: map.land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: secondaryText }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: map.land }] },
    { featureType: 'poi', stylers: hidden },
    { featureType: 'transit', stylers: hidden },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: map.road }],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: map.water }],
    },
  ];
}
