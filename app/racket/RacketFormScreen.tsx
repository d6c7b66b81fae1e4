import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { Field, PickerBox } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { SPORT_OPTIONS, STRING_TYPE_OPTIONS } from '@/components/form/options';
import { SegmentedField } from '@/components/form/SegmentedControl';
import { TensionField } from '@/components/form/TensionField';
import { TextField } from '@/components/form/TextField';
import { PhotoField } from '@/components/photos/PhotoField';
import { MissingItemScreen } from '@/components/screen/MissingItemScreen';
import { Pair } from '@/components/Stack';
import { useActions } from '@/contexts/StoreContext';
import {
  createRacketFormValues,
  getResultingStringing,
  getThresholdText,
  parseRacketForm,
  type RacketFormContext,
} from '@/domain/forms/racketForm';
import { capitalizeText } from '@/domain/text';
import { useForm } from '@/hooks/useForm';
import { useLogbook, useRacket, useRacketHistory, useToday, useUnit } from '@/hooks/useLogbook';

import type { ScreenProps } from '../navigation/routes';
import { MinTensionField } from './components/MinTensionField';
import { StringSetupFields } from './components/StringSetupFields';

const TITLES = { add: 'Add racket', edit: 'Edit racket', duplicate: 'Duplicate racket' };

export function RacketFormScreen({ navigation, route: { params } }: ScreenProps<'RacketForm'>) {
  const { addRacket, updateRacket, updateSettings } = useActions();
  const { rackets } = useLogbook();
  const unit = useUnit();
  const today = useToday();
  const racket = useRacket(params?.racketId);
  const { restrings } = useRacketHistory(params?.racketId);
  const editedRacket = params?.mode === 'edit' ? racket : undefined;
  const context: RacketFormContext = {
    rackets,
    unit,
    today,
    source: params && racket && { mode: params.mode, racket, restrings },
  };

  const form = useForm({
    createValues: () => createRacketFormValues(context),
    parseValues: (values) => parseRacketForm(values, context),
    onSubmit(output) {
      if (editedRacket) {
        updateRacket(editedRacket.id, output.racket);
        navigation.goBack();
      } else {
        addRacket(output);
        navigation.popToTop();
      }
    },
  });
  if (params && !racket) return <MissingItemScreen itemName="racket" />;

  const { values, bindField } = form;
  const otherUnit = unit === 'lbs' ? 'kg' : 'lbs';
  // A new player has not seen Settings yet.
  const unitSwitch = rackets.length === 0 && (
    <Button
      label={`Use ${otherUnit}`}
      variant="text"
      onPress={() => updateSettings({ unit: otherUnit })}
    />
  );

  return (
    <FormScreen title={TITLES[params?.mode ?? 'add']} form={form} headerAction={unitSwitch}>
      <TextField
        label="Name"
        placeholder="Model or nickname"
        autoCapitalize="words"
        {...bindField('name')}
      />
      <TextField
        label="Manufacturer"
        placeholder="Optional"
        autoCapitalize="words"
        {...bindField('manufacturer')}
      />
      {editedRacket && editedRacket.totalMatches > 0 ? (
        <Field label="Sport" hint="The sport is fixed once a racket has records.">
          <PickerBox text={capitalizeText(values.sport)} icon="lock-closed-outline" />
        </Field>
      ) : (
        <SegmentedField label="Sport" options={SPORT_OPTIONS} {...bindField('sport')} />
      )}
      {editedRacket ? (
        <TensionField
          label="Default tension"
          sport={values.sport}
          hint={
            restrings.length > 1
              ? 'Tension and type fill in your next restring.'
              : 'Tension and type also correct the first stringing.'
          }
          {...bindField('tension')}
        />
      ) : (
        <Pair>
          <TensionField label="Tension" sport={values.sport} {...bindField('tension')} />
          <DateField label="Strung on" {...bindField('date')} />
        </Pair>
      )}
      <SegmentedField
        label="String type"
        options={STRING_TYPE_OPTIONS}
        {...bindField('stringType')}
      />
      <Pair>
        <TextField
          label="Restring after"
          inputMode="numeric"
          suffix="matches"
          hint="Or at the minimum, whichever comes first."
          {...bindField('threshold')}
          value={getThresholdText(values)}
        />
        <MinTensionField
          stringing={getResultingStringing(values, context)}
          {...bindField('minTension')}
          onReset={() => form.setFields({ minTension: null })}
        />
      </Pair>
      <PhotoField
        photoUris={values.photoUris}
        onChange={(photoUris) => form.setFields({ photoUris })}
      />
      {!editedRacket && <StringSetupFields form={form} />}
    </FormScreen>
  );
}
