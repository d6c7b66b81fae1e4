import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { TensionField } from '@/components/form/TensionField';
import { Pair } from '@/components/Stack';
import { formatShortDate } from '@/domain/dates';
import { type FirstStringingValues, getDefaultStringingDate } from '@/domain/forms/importForm';
import { needsFirstStringing, type RacketImport } from '@/domain/planImport';
import { formatCount, joinDetails } from '@/domain/text';
import { formatStrungTension } from '@/domain/units';
import type { Form } from '@/hooks/useForm';
import { useToday, useUnit } from '@/hooks/useLogbook';

interface Props {
  racket: RacketImport;
  /** The racket's index in the import, which names its form fields. */
  index: number;
  form: Form<FirstStringingValues>;
}

export function RacketImportCard({ racket, index, form }: Props) {
  const unit = useUnit();
  const today = useToday();
  const latestRestring = racket.restrings.at(-1);
  const rows = latestRestring ? racket.restrings : racket.records;
  const dates = [rows[0], rows.at(-1)].map((row) => row && formatShortDate(row.date, today));
  const tension = form.bindField(`tension-${index}`);
  const date = form.bindField(`date-${index}`);

  return (
    <Card>
      <View>
        <AppText variant="overline">
          {racket.storedRacket ? 'Your racket' : `New ${racket.sport} racket`}
        </AppText>
        <AppText variant="name">{racket.name}</AppText>
        <AppText variant="caption">
          {joinDetails(
            formatCount(rows.length, latestRestring ? 'stringing' : 'record'),
            [...new Set(dates)].join(' to '),
          )}
        </AppText>
        {latestRestring && (
          <AppText variant="caption">{`Latest: ${latestRestring.stringType} at ${formatStrungTension(latestRestring, unit)}`}</AppText>
        )}
      </View>
      {needsFirstStringing(racket) && (
        <>
          <Pair>
            <TensionField
              label="Strung tension"
              sport={racket.sport}
              {...tension}
              value={tension.value ?? ''}
            />
            <DateField
              label="Last strung on"
              {...date}
              value={date.value ?? getDefaultStringingDate(racket, today)}
            />
          </Pair>
          <AppText variant="small">
            The file does not say how this racket was strung. Records from that date on count toward
            its current strings.
          </AppText>
        </>
      )}
    </Card>
  );
}
