import { colors } from '@/constants/colors';
import { textStyles } from '@/constants/typography';
import { formatTensionValue } from '@/domain/units';
import { useUnit } from '@/hooks/useLogbook';

import { AppText } from './AppText';

interface Props {
  tensionLbs: number;
  variant?: 'hero' | 'figure';
  color?: string;
}

/** A large tension with a small unit. It is already large, so it ignores the font scale. */
export function TensionFigure({ tensionLbs, variant = 'hero', color }: Props) {
  const unit = useUnit();
  return (
    <AppText
      variant={variant}
      color={color}
      allowFontScaling={false}
      style={{ height: textStyles[variant].lineHeight, flexShrink: 0 }}
    >
      {formatTensionValue(tensionLbs, unit)}
      <AppText color={colors.textSecondary} allowFontScaling={false}>{` ${unit}`}</AppText>
    </AppText>
  );
}
