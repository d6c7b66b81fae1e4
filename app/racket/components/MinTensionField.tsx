import { TensionField } from '@/components/form/TensionField';
import { Column } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import type { RestringInput } from '@/domain/changes/restringChanges';
import { computeDefaultMinTension } from '@/domain/tensionModel';
import { formatTensionValue } from '@/domain/units';
import { useUnit } from '@/hooks/useLogbook';

interface Props {
  /** The stringing that the suggested minimum is based on. Its tension is NaN while invalid. */
  stringing: RestringInput;
  /** Null shows the suggested minimum. */
  value: string | null;
  error?: string;
  onChange(text: string): void;
  onReset(suggestedText: string): void;
}

export function MinTensionField({
  stringing: { tensionLbs, stringType },
  value,
  onReset,
  ...fieldProps
}: Props) {
  const unit = useUnit();
  const suggestedText = Number.isNaN(tensionLbs)
    ? ''
    : formatTensionValue(computeDefaultMinTension(tensionLbs, stringType), unit);
  const canReset = suggestedText !== '' && value !== null && value !== suggestedText;

  return (
    <Column gap={0}>
      <TensionField
        label="Minimum tension"
        placeholder={value === null ? 'Automatic' : undefined}
        hint={value === null ? 'Follows each restring until you change it.' : undefined}
        value={value ?? suggestedText}
        {...fieldProps}
      />
      {canReset && (
        <TextButton
          label={`Change to ${suggestedText} ${unit}`}
          onPress={() => onReset(suggestedText)}
        />
      )}
    </Column>
  );
}
