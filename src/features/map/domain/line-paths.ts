import type { Coordinates } from '@/core/location/geometry';
import type { Line } from '@/features/network/domain/line';
import type { Network } from '@/features/network/domain/network';

// Lines that share track are drawn this many steps to one side, so that each stays visible.
const OFFSET_STEPS: Readonly<Record<string, number>> = {
  circle: 1,
  metropolitan: -1,
  lioness: 1,
  mildmay: -1,
  piccadilly: 1,
};
const OFFSET_DEGREES = 0.0003;

export interface LinePath {
  readonly key: string;
  readonly line: Line;
  readonly points: readonly Coordinates[];
}

/** Returns a polyline through the stations of each branch. */
export function getLinePaths(network: Network): LinePath[] {
  return network.lines.flatMap((line) => {
    const offset = (OFFSET_STEPS[line.id] ?? 0) * OFFSET_DEGREES;
    return line.branches.map((branch) => ({
      key: `${line.id}-${branch.name}`,
      line,
      points: branch.stationIds
        .map(network.getStation)
        .map(({ lat, lon }) => ({ lat: lat + offset, lon: lon + offset })),
    }));
  });
}
