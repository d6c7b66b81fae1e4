import { useState } from 'react';

import { Field, PickerBox } from '@/components/form/Field';
import { createRacketOptions } from '@/components/form/options';
import { Select } from '@/components/form/Select';
import type { Racket } from '@/domain/schemas';
import { useSortedRackets } from '@/hooks/useLogbook';

/** Offers the active rackets, and a retired one only for a record that already belongs to it. */
export function RacketField({
  racket,
  onChange,
}: {
  racket: Racket;
  onChange(racketId: string): void;
}) {
  const { activeRackets, retiredRackets } = useSortedRackets();
  const [initialRacketId] = useState(racket.id);
  const rackets = [...activeRackets, ...retiredRackets.filter(({ id }) => id === initialRacketId)];

  return (
    <Field label="Racket">
      <Select
        label="Racket"
        options={createRacketOptions(rackets)}
        value={racket.id}
        onChange={onChange}
        renderValue={(name) => <PickerBox text={name} icon="chevron-down" />}
      />
    </Field>
  );
}
