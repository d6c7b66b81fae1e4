import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { STRING_TYPE_OPTIONS } from '@/components/form/options';
import { SegmentedField } from '@/components/form/SegmentedControl';
import { TextField } from '@/components/form/TextField';
import { PhotoField } from '@/components/photos/PhotoField';
import { MissingItemScreen } from '@/components/screen/MissingItemScreen';
import { Column, Pair } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { previewRecord } from '@/domain/forms/previewRecord';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { FEELS } from '@/domain/schemas';
import { capitalizeText } from '@/domain/text';

import type { ScreenProps } from '../navigation/routes';
import { PerceivedTensionCard } from './components/PerceivedTensionCard';
import { RacketField } from './components/RacketField';
import { SessionCard } from './components/SessionCard';
import { TimelineChoices } from './components/TimelineChoices';
import { useRecordForm } from './hooks/useRecordForm';

const FEEL_OPTIONS = FEELS.map((value) => ({ value, label: capitalizeText(value) }));

/** Answers that hold only for one racket and date. */
const CLEARED_TIMELINE_CHOICES = { restringOrder: undefined, wereStringsAlreadyOn: false };

export function RecordFormScreen({ navigation, route }: ScreenProps<'RecordForm'>) {
  const isEditing = route.params.recordId !== undefined;
  const { form, context, saveDraft } = useRecordForm(route.params, (recordId) =>
    isEditing ? navigation.goBack() : navigation.replace('RecordDetail', { recordId }),
  );
  if (!context) return <MissingItemScreen itemName={isEditing ? 'record' : 'racket'} />;

  const { values, errors, setFields } = form;
  const { racketId, date } = values;
  const preview = previewRecord(values, context);
  const { stringType } = preview;

  return (
    <FormScreen title={isEditing ? 'Edit record' : 'Add record'} form={form}>
      <Pair>
        <RacketField
          racket={context.racket}
          onChange={(id) => setFields({ racketId: id, ...CLEARED_TIMELINE_CHOICES })}
        />
        <DateField
          label="Date"
          value={date}
          error={errors.date}
          onChange={(next) => setFields({ date: next, ...CLEARED_TIMELINE_CHOICES })}
        />
      </Pair>
      <TimelineChoices form={form} preview={preview} />
      <PerceivedTensionCard
        sport={context.racket.sport}
        preview={preview}
        onChange={(perceivedTensionLbs) => setFields({ perceivedTensionLbs })}
      />
      <SessionCard form={form} sets={preview.sets} sport={context.racket.sport} />
      <SegmentedField
        label="String feel"
        options={FEEL_OPTIONS}
        value={values.feel}
        onChange={(feel) => setFields({ feel })}
      />
      <Column gap={0}>
        <SegmentedField
          label="String type"
          options={STRING_TYPE_OPTIONS}
          value={stringType}
          onChange={(next) => setFields({ stringType: next })}
        />
        {stringType !== preview.strungType && (
          <TextButton
            label="New strings? Mark restrung"
            onPress={() => navigation.navigate('RestringForm', { racketId, date, stringType })}
          />
        )}
      </Column>
      <TextField
        label="Note"
        placeholder="How did the strings play?"
        multiline
        value={values.note}
        error={errors.note && `${errors.note}. This note has ${[...values.note].length}`}
        hint={values.note && `${[...values.note].length}/${MAX_NOTE_LENGTH}`}
        onChange={(note) => setFields({ note })}
      />
      <PhotoField
        photoUris={values.photoUris}
        onChange={(photoUris) => setFields({ photoUris })}
        onBeforePick={saveDraft}
      />
    </FormScreen>
  );
}
