import { SYMBOL_BOX_SIZE } from '@packhorn/domain/symbols/strokes';
import Svg, { Path } from 'react-native-svg';

const DEFAULT_STROKE_WIDTH = 9;

interface Props {
  /** SVG path data in the symbol box. */
  pathData: string;
  color: string;
  size: number;
  /** In symbol box units. */
  strokeWidth?: number;
}

export function ChalkPath({ pathData, color, size, strokeWidth = DEFAULT_STROKE_WIDTH }: Props) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SYMBOL_BOX_SIZE} ${SYMBOL_BOX_SIZE}`}>
      <Path
        testID="chalk-path"
        d={pathData}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
