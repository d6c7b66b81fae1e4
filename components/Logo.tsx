import { G, Path, Svg } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { LOGO_PATHS, LOGO_TRANSFORM } from '@/constants/logo';

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <G
        transform={LOGO_TRANSFORM}
        fill="none"
        stroke={colors.primary}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {LOGO_PATHS.map(({ name, ...pathProps }) => (
          <Path key={name} {...pathProps} />
        ))}
      </G>
    </Svg>
  );
}
