import type { ComponentType } from 'react';

import type { ScreenReader } from './core/accessibility/screen-reader';
import type { RequestConfirmation } from './core/feedback/confirmation';
import type { Connectivity } from './core/http/connectivity';
import type { LocationService } from './core/location/location-service';
import type { KeyValueStorage } from './core/storage/key-value-storage';
import type { DateTimeFieldProps } from './features/journeys/presentation/date-time-field';
import type { LiveDataSource } from './features/live-data/domain/live-data-source';
import type { StationMapProps } from './features/map/presentation/station-map';
import type { Network } from './features/network/domain/network';

/** Everything that differs between the phone, development and tests. */
export interface AppDependencies {
  readonly network: Network;
  readonly liveDataSource: LiveDataSource;
  readonly storage: KeyValueStorage;
  readonly connectivity: Connectivity;
  readonly locationService: LocationService;
  readonly screenReader: ScreenReader;
  readonly requestConfirmation: RequestConfirmation;
  readonly StationMap: ComponentType<StationMapProps>;
  readonly DateTimeField: ComponentType<DateTimeFieldProps>;
}
