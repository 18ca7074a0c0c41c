import type { Network } from '@/features/network/domain/network';

const STATION_SUFFIX = /( \(London\))?( (Underground|Rail|DLR))? Station$/;

/** Returns the dataset's name for a stop, or TfL's name without its suffix. */
export function getStopName(
  network: Network,
  stopId: string,
  tflName: string
): string {
  return (
    network.findStationByStopId(stopId)?.name ??
    (tflName.endsWith('Bus Station')
      ? tflName
      : tflName.replace(STATION_SUFFIX, ''))
  );
}
