import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { BRAND } from '@/constants/theme';

/** The share of its slot that a pennant leaves free on each side. */
const GAP_RATIO = 0.1;

interface PennantsProps {
  pennantWidth?: number;
  colors?: readonly string[];
  stringColor?: string;
}

/** A string of pennants across the parent's width. */
export function Pennants({
  pennantWidth = 42,
  colors = BRAND.pennants,
  stringColor = BRAND.onPrimary,
}: PennantsProps): ReactElement {
  const [width, setWidth] = useState(0);
  const sag = pennantWidth / 2;
  const pennantHeight = pennantWidth * 0.88;
  const height = Math.ceil(sag + pennantHeight) + 2;
  const pennantCount = Math.round(width / pennantWidth);

  /** Returns the point `offsetY` below the string, at a position measured in pennant slots. */
  function formatPoint(slot: number, offsetY = 0): string {
    const fraction = slot / pennantCount;
    return `${fraction * width} ${1 + 4 * sag * fraction * (1 - fraction) + offsetY}`;
  }

  return (
    <View
      aria-hidden
      style={{ height, alignSelf: 'stretch' }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        <Path
          d={`M0 1 Q${width / 2} ${1 + 2 * sag} ${width} 1`}
          stroke={stringColor}
          strokeOpacity={0.6}
          strokeWidth={1.5}
          fill="none"
        />
        {range(pennantCount).map((index) => (
          <Path
            key={index}
            d={`M${formatPoint(index + GAP_RATIO)} L${formatPoint(index + 1 - GAP_RATIO)} L${formatPoint(index + 0.5, pennantHeight)} Z`}
            fill={colors[index % colors.length]}
          />
        ))}
      </Svg>
    </View>
  );
}
