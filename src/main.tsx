import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import type { AppDependencies } from './app-dependencies';
import { AppRoot } from './app-root';
import { deviceScreenReader } from './core/accessibility/screen-reader';
import { requestSystemConfirmation } from './core/feedback/confirmation';
import { createDeviceConnectivity } from './core/http/device-connectivity';
import type { Fetch } from './core/http/fetch-json';
import { deviceLocationService } from './core/location/device-location-service';
import { NativeDateTimeField } from './features/journeys/presentation/native-date-time-field';
import { createTflLiveDataSource } from './features/live-data/data/tfl/tfl-live-data-source';
import { GoogleStationMap } from './features/map/presentation/google-station-map';
import dataset from './features/network/data/dataset.generated.json';
import { createNetwork } from './features/network/domain/network';

// TfL blocks some default User-Agent values. This one is the same for every user.
const fetchAsApp: Fetch = (url, init) =>
  fetch(url, { ...init, headers: { 'User-Agent': 'Liftline' } });

const network = createNetwork(dataset);

const dependencies: AppDependencies = {
  network,
  liveDataSource: createTflLiveDataSource(network, fetchAsApp),
  storage: AsyncStorage,
  connectivity: createDeviceConnectivity(),
  locationService: deviceLocationService,
  screenReader: deviceScreenReader,
  requestConfirmation: requestSystemConfirmation,
  StationMap: GoogleStationMap,
  DateTimeField: NativeDateTimeField,
};

registerRootComponent(() => <AppRoot dependencies={dependencies} />);
