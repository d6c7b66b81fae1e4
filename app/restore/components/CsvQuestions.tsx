import { SubmitButton } from '@/components/form/FormScreen';
import { SPORT_OPTIONS, STRING_TYPE_OPTIONS, UNIT_OPTIONS } from '@/components/form/options';
import { SegmentedField } from '@/components/form/SegmentedControl';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { StackHeader } from '@/components/screen/Headers';
import { Screen } from '@/components/screen/Screen';
import type { MissingOption } from '@/domain/csv/types';
import { type CsvAnswers, parseCsvAnswers } from '@/domain/forms/importForm';
import { useForm } from '@/hooks/useForm';

const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const;

interface Props {
  questions: MissingOption[];
  initialAnswers: CsvAnswers;
  onSubmit(answers: CsvAnswers): void;
}

export function CsvQuestions({ questions, initialAnswers, onSubmit }: Props) {
  const form = useForm({
    createValues: () => initialAnswers,
    parseValues: (answers) => parseCsvAnswers(answers, questions),
    onSubmit,
  });
  const { values, bindField } = form;

  return (
    <Screen
      header={<StackHeader title="Import" />}
      footer={<SubmitButton form={form} label="Preview import" />}
    >
      <Notice
        icon="help-circle-outline"
        message="Your file leaves a few things out. These answers fill only those gaps."
      />
      {questions.includes('racketName') && (
        <TextField
          label="Racket name"
          autoCapitalize="words"
          hint="Enter a new name, or the name of a racket that you already have."
          {...bindField('racketName')}
          value={values.racketName ?? ''}
        />
      )}
      {questions.includes('sport') && (
        <SegmentedField label="Sport" options={SPORT_OPTIONS} {...bindField('sport')} />
      )}
      {questions.includes('unit') && (
        <SegmentedField
          label="Tensions without a unit are in"
          options={UNIT_OPTIONS}
          {...bindField('unit')}
        />
      )}
      {questions.includes('dateOrder') && (
        <SegmentedField
          label="Dates"
          hint="03/04 is April 3 with the day first, and March 4 with the month first."
          options={DATE_ORDER_OPTIONS}
          {...bindField('dateOrder')}
        />
      )}
      {questions.includes('stringType') && (
        <SegmentedField
          label="String type"
          options={STRING_TYPE_OPTIONS}
          {...bindField('stringType')}
        />
      )}
    </Screen>
  );
}
