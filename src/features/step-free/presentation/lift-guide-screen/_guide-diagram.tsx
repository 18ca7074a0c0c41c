import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Line,
  Path,
  Rect,
  Text as SvgText,
} from 'react-native-svg';

import { getElement } from '@/core/collections/collections';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { strings } from '@/core/i18n/strings';
import { FONT, RADIUS } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/use-palette';
import { useNetwork } from '@/features/network/presentation/network-context';

import type { LevelDiagram } from '../../domain/guides/level-diagram';

const text = strings.guides;

const MIN_ROW_HEIGHT = 42;
const END_INSET = 12;
const LIFT_TAG_HEIGHT = 24;
const CHARACTER_WIDTH = 8;

interface GuideDiagramProps {
  readonly diagram: LevelDiagram;
  readonly outLiftIds: readonly string[];
}

export function GuideDiagram({
  diagram: { levelNames, moves },
  outLiftIds,
}: GuideDiagramProps): ReactNode {
  const palette = usePalette();
  const network = useNetwork();
  const [width, setWidth] = useState(0);
  const [rowHeight, setRowHeight] = useState(MIN_ROW_HEIGHT);
  const getY = (row: number): number => (row + 0.5) * rowHeight;

  const columns = moves.map((move, index) => {
    const name = move.liftId ? network.getLift(move.liftId).name : text.ramp;
    const isOut = outLiftIds.includes(move.liftId ?? '');
    return {
      isOut,
      isOnRoute: move.isOnRoute,
      tag: name.replace(/^Lift /, ''),
      label: text.diagramMove(
        isOut ? text.diagramLiftOut(name) : name,
        getElement(levelNames, move.fromRow),
        getElement(levelNames, move.toRow)
      ),
      x: ((index + 1) * width) / (moves.length + 1),
      fromY: getY(move.fromRow),
      toY: getY(move.toRow),
    };
  });
  const routeColumns = columns.filter((column) => column.isOnRoute);
  const startY = getElement(routeColumns, 0).fromY;
  const endY = getElement(routeColumns, routeColumns.length - 1).toY;
  const routePath = `M${END_INSET} ${startY} ${routeColumns.map(({ x, toY }) => `H${x} V${toY}`).join(' ')} H${width - END_INSET}`;

  return (
    <Card
      accessible
      role="img"
      aria-label={text.diagramLabel(columns.map(({ label }) => label))}
      style={styles.card}
    >
      <View style={styles.labels}>
        {levelNames.map((name, row) => (
          <View
            key={row}
            style={[styles.label, { minHeight: rowHeight }]}
            onLayout={({ nativeEvent: { layout } }) =>
              setRowHeight((height) =>
                Math.max(height, Math.floor(layout.height))
              )
            }
          >
            <AppText variant="caption" isSecondary>
              {name}
            </AppText>
          </View>
        ))}
      </View>
      <Column
        fills
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={levelNames.length * rowHeight}>
          {levelNames.map((_, row) => (
            <Line
              key={row}
              x1={0}
              x2={width}
              y1={getY(row)}
              y2={getY(row)}
              stroke={palette.divider}
              strokeWidth={2}
            />
          ))}
          <Path
            d={routePath}
            fill="none"
            stroke={palette.text}
            strokeWidth={4}
            strokeLinejoin="round"
          />
          <Circle
            cx={END_INSET}
            cy={startY}
            r={7}
            fill={palette.card}
            stroke={palette.text}
            strokeWidth={3}
          />
          <Circle cx={width - END_INSET} cy={endY} r={8} fill={palette.text} />
          {columns.map(({ tag, isOut, x, fromY, toY }, index) => {
            const { foreground, background } = isOut
              ? palette.alert
              : palette.primary;
            const tagWidth = (tag.length + 2) * CHARACTER_WIDTH;
            const tagY = fromY + (Math.sign(toY - fromY) * rowHeight) / 2;
            return (
              <Fragment key={index}>
                {isOut && (
                  <Line
                    x1={x}
                    x2={x}
                    y1={fromY}
                    y2={toY}
                    stroke={palette.tones.error.foreground}
                    strokeWidth={4}
                    strokeDasharray="4 5"
                  />
                )}
                <Rect
                  x={x - tagWidth / 2}
                  y={tagY - LIFT_TAG_HEIGHT / 2}
                  width={tagWidth}
                  height={LIFT_TAG_HEIGHT}
                  rx={RADIUS.tag}
                  fill={background}
                />
                <SvgText
                  x={x}
                  y={tagY + 4.5}
                  textAnchor="middle"
                  fontFamily={FONT.bold}
                  fontSize={12}
                  fill={foreground}
                >
                  {tag}
                </SvgText>
              </Fragment>
            );
          })}
        </Svg>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  labels: { maxWidth: '38%' },
  label: { justifyContent: 'center' },
});
