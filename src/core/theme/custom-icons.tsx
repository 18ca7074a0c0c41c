import type { ComponentType, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

interface GlyphProps {
  readonly size: number;
  readonly color: string;
  readonly fill: string;
  readonly strokeWidth: number;
}

/** Draws a path on Lucide's 24-unit grid, for glyphs whose Lucide version is unclear at badge size. */
function createGlyph(pathData: string): ComponentType<GlyphProps> {
  return function Glyph({
    size,
    color,
    fill,
    strokeWidth,
  }: GlyphProps): ReactNode {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={pathData}
          fill={fill}
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const LiftGlyph = createGlyph(
  'M7 2h10a3 3 0 0 1 3 3v14a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3V5a3 3 0 0 1 3-3zM9 9.5l3-3 3 3M9 14.5l3 3 3-3'
);

export const StairsGlyph = createGlyph('M3 19h5v-5h5V9h5V5h3');
