import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CountsCard } from '@/components/CountsCard';
import { SubmitButton } from '@/components/form/FormScreen';
import { StackHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import { useActions } from '@/contexts/StoreContext';
import type { ParsedLog } from '@/domain/csv/types';
import { type FirstStringingValues, parseFirstStringings } from '@/domain/forms/importForm';
import { sumBy } from '@/domain/numbers';
import { planImport } from '@/domain/planImport';
import { formatCount } from '@/domain/text';
import { useForm } from '@/hooks/useForm';
import { useLogbook, useToday } from '@/hooks/useLogbook';

import { RacketImportCard } from './RacketImportCard';
import { RejectedLines } from './RejectedLines';

interface Props {
  parsedLog: ParsedLog;
  onDone(message: string): void;
  onChooseFile(): void;
  onChangeAnswers?(): void;
}

export function CsvPreview({ parsedLog, onDone, onChooseFile, onChangeAnswers }: Props) {
  const { importLog } = useActions();
  const logbook = useLogbook();
  const today = useToday();
  const [{ rackets, skippedRowCount }] = useState(() => planImport(logbook, parsedLog));
  const rowNoun = parsedLog.restrings.length > 0 ? 'stringing' : 'record';
  const rowCount = sumBy(rackets, ({ records, restrings }) => records.length + restrings.length);
  const newRacketCount = rackets.filter(({ storedRacket }) => !storedRacket).length;

  const form = useForm({
    createValues: (): FirstStringingValues => ({}),
    parseValues: (values) =>
      parseFirstStringings(values, { rackets, unit: logbook.settings.unit, today }),
    onSubmit(log) {
      importLog(log);
      onDone(
        `Added ${formatCount(rowCount, rowNoun)} to ${formatCount(rackets.length, 'racket')}.`,
      );
    },
  });

  const footer =
    rowCount > 0 ? (
      <SubmitButton form={form} label={`Import ${formatCount(rowCount, rowNoun)}`} />
    ) : (
      <Button label="Choose another file" onPress={onChooseFile} />
    );
  return (
    <Screen
      header={<StackHeader title={rowCount > 0 ? 'Import' : 'Nothing to import'} />}
      footer={footer}
    >
      <CountsCard counts={{ [`New ${rowNoun}`]: rowCount, 'New racket': newRacketCount }}>
        {skippedRowCount > 0 && (
          <AppText
            variant="caption"
            isCentered
          >{`Skipping ${formatCount(skippedRowCount, 'row')} that you already have.`}</AppText>
        )}
      </CountsCard>
      <RejectedLines rowErrors={parsedLog.rowErrors} />
      {rackets.map((racket, index) => (
        <RacketImportCard key={racket.name} racket={racket} index={index} form={form} />
      ))}
      {onChangeAnswers && (
        <Button label="Change my answers" variant="text" onPress={onChangeAnswers} />
      )}
    </Screen>
  );
}
