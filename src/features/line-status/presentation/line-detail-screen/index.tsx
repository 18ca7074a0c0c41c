import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Chip, ChipRow } from '@/core/components/chip';
import { Column, Row } from '@/core/components/layout';
import { Screen } from '@/core/components/screen';
import { DetailHeader, HeaderTitles } from '@/core/components/screen-header';
import { SectionTitle } from '@/core/components/section';
import { VirtualList } from '@/core/components/virtual-list';
import { NotFoundScreen } from '@/core/errors/not-found-screen';
import { joinLabel } from '@/core/i18n/formatting';
import { strings } from '@/core/i18n/strings';
import { useClockValue } from '@/core/time/clock';
import { SaveToggle } from '@/features/favourites/presentation/save-toggle';
import { useDetailedLineStatuses } from '@/features/live-data/presentation/use-line-statuses';
import type { Branch, Line } from '@/features/network/domain/line';
import { LineBar } from '@/features/network/presentation/line-marks';
import { useNetwork } from '@/features/network/presentation/network-context';
import { useAccessPolling } from '@/features/step-free/presentation/use-access';

import {
  countAffectedSegments,
  findMostAffectedBranch,
  getStripStops,
} from '../../domain/line-strip';
import { getLineSummary } from '../../domain/line-summary';
import { LinePlannedWorks } from './_line-planned-works';
import { LineReasons } from './_line-reasons';
import { LineStripRow } from './_line-strip-row';

function LineDetail({ line }: { readonly line: Line }): ReactNode {
  useAccessPolling();
  const allStatuses = useDetailedLineStatuses();
  const { statuses } = useClockValue((nowMs) =>
    getLineSummary(line.id, allStatuses ?? [], nowMs)
  );
  const [chosenBranch, setChosenBranch] = useState<Branch>();
  const selectedBranch = chosenBranch ?? findMostAffectedBranch(line, statuses);

  return (
    <Screen>
      <DetailHeader
        actions={<SaveToggle kind="line" refId={line.id} name={line.name} />}
      />
      <VirtualList
        data={getStripStops(line, selectedBranch, statuses)}
        keyExtractor={(stop, index) => `${index}-${stop.stationId}`}
        renderItem={({ item }) => <LineStripRow lineId={line.id} stop={item} />}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column gap="sm">
            <Row gap="md">
              <LineBar lineId={line.id} shape="stripe" />
              <HeaderTitles title={line.name} variant="screenTitle" />
            </Row>
            <LineReasons statuses={statuses} />
            <LinePlannedWorks lineId={line.id} />
            <SectionTitle>{strings.lineStatus.stations}</SectionTitle>
            {line.branches.length > 1 && (
              <ChipRow>
                {line.branches.map((branch) => {
                  const isAffected =
                    countAffectedSegments(branch, statuses) > 0;
                  return (
                    <Chip
                      key={branch.name}
                      role="radio"
                      text={branch.name}
                      label={joinLabel(
                        branch.name,
                        isAffected && strings.lineStatus.branchAffected
                      )}
                      icon={isAffected ? 'warning' : undefined}
                      isSelected={branch === selectedBranch}
                      onPress={() => setChosenBranch(branch)}
                    />
                  );
                })}
              </ChipRow>
            )}
          </Column>
        }
      />
    </Screen>
  );
}

export function LineDetailScreen(): ReactNode {
  const line = useNetwork().findLine(
    useLocalSearchParams<{ lineId: string }>().lineId
  );
  return line ? <LineDetail key={line.id} line={line} /> : <NotFoundScreen />;
}
