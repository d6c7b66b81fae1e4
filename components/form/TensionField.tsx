import { STRUNG_TENSION_RANGE_LBS } from '@/domain/limits';
import type { Sport } from '@/domain/schemas';
import { formatTensionValue } from '@/domain/units';
import { useUnit } from '@/hooks/useLogbook';

import { TextField, type TextFieldProps } from './TextField';

/** Takes a tension in the display unit. With a `sport`, the placeholder is that sport's range. */
export function TensionField({ sport, ...fieldProps }: TextFieldProps & { sport?: Sport }) {
  const unit = useUnit();
  const range = sport && STRUNG_TENSION_RANGE_LBS[sport];
  const placeholder =
    range && `${formatTensionValue(range.min, unit)}–${formatTensionValue(range.max, unit)}`;
  return <TextField inputMode="decimal" suffix={unit} placeholder={placeholder} {...fieldProps} />;
}
