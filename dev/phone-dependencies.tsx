import { lazy, type ReactNode, Suspense } from 'react';

import { deviceScreenReader } from '@/core/accessibility/screen-reader';
import { requestSystemConfirmation } from '@/core/feedback/confirmation';
import { deviceLocationService } from '@/core/location/device-location-service';
import { NativeDateTimeField } from '@/features/journeys/presentation/native-date-time-field';
import type { StationMapProps } from '@/features/map/presentation/station-map';

// react-native-maps throws when it is evaluated in a browser.
const GoogleStationMap = lazy(async () => ({
  default: (await import('@/features/map/presentation/google-station-map'))
    .GoogleStationMap,
}));

function LazyStationMap(props: StationMapProps): ReactNode {
  return (
    <Suspense>
      <GoogleStationMap {...props} />
    </Suspense>
  );
}

export const PHONE_DEPENDENCIES = {
  locationService: deviceLocationService,
  screenReader: deviceScreenReader,
  requestConfirmation: requestSystemConfirmation,
  StationMap: LazyStationMap,
  DateTimeField: NativeDateTimeField,
};
