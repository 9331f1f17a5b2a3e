import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { logoColors } from '../theme/palette';

type Props = { size: number };

/** Draws the shapes of assets/icons/logo.svg. */
export default function Logo({ size }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={28} fill={logoColors.background} />
        <Path
          d="M48 82C34 77 26 66 26 53c0-9 4-16 11-20-6-3-11-9-12-17 6 7 15 11 26 12 9 1 15 7 17 14l11 5-10 4c1 15-7 26-21 31z"
          fill={logoColors.bird}
        />
        <Path d="M48 82c11-4 18-12 20-22-14 0-22 8-20 22z" fill={logoColors.detail} />
        <Circle cx={56} cy={43} r={3.6} fill={logoColors.detail} />
      </Svg>
    </View>
  );
}
