import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/components/AppText';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { STRING_TYPE_OPTIONS } from '@/components/form/options';
import { SegmentedField } from '@/components/form/SegmentedControl';
import { TensionField } from '@/components/form/TensionField';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useConfirm } from '@/components/overlay/useConfirm';
import { MissingItemScreen } from '@/components/screen/MissingItemScreen';
import { Pair } from '@/components/Stack';
import { colors } from '@/constants/colors';
import { useActions } from '@/contexts/StoreContext';
import { findById } from '@/domain/arrays';
import {
  createRestringFormValues,
  isMinTensionEditable,
  parseRestringFields,
  parseRestringForm,
  type RestringFormContext,
  type RestringFormValues,
} from '@/domain/forms/restringForm';
import { useForm } from '@/hooks/useForm';
import { useRacket, useRacketHistory, useToday, useUnit } from '@/hooks/useLogbook';

import type { ScreenProps } from '../navigation/routes';
import { MinTensionField } from './components/MinTensionField';
import { StringingSummary } from './components/StringingSummary';
import { StringSetupFields } from './components/StringSetupFields';

export function RestringFormScreen({ route }: ScreenProps<'RestringForm'>) {
  const { racketId, restringId, ...prefilledValues } = route.params;
  const unit = useUnit();
  const today = useToday();
  const racket = useRacket(racketId);
  const { restrings } = useRacketHistory(racketId);
  const restring = findById(restrings, restringId);

  if (!racket) return <MissingItemScreen itemName="racket" />;
  if (restringId && !restring) return <MissingItemScreen itemName="stringing" />;
  return (
    <RestringForm
      context={{ racket, restrings, restring, unit, today }}
      prefilledValues={prefilledValues}
    />
  );
}

interface FormProps {
  context: RestringFormContext;
  prefilledValues: Partial<RestringFormValues>;
}

function RestringForm({ context, prefilledValues }: FormProps) {
  const { racket, restrings, restring } = context;
  const navigation = useNavigation();
  const { addRestring, updateRestring, deleteRestring } = useActions();
  const askConfirmation = useConfirm();
  const form = useForm({
    createValues: () => ({ ...createRestringFormValues(context), ...prefilledValues }),
    parseValues: (values) => parseRestringForm(values, context),
    onSubmit(output) {
      if (restring) updateRestring(restring.id, output);
      else addRestring(racket.id, output);
      navigation.goBack();
    },
  });

  async function confirmDelete(restringId: string) {
    const isConfirmed = await askConfirmation({
      title: 'Delete this stringing?',
      message: 'Its matches are kept, and count toward the strings before it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    form.markFinished();
    navigation.goBack();
    deleteRestring(restringId);
  }

  const { values, bindField } = form;
  const isBeforeCurrentStrings = !restring && values.date < racket.lastRestringAt;
  const deleteButton = restring && restrings.length > 1 && (
    <IconButton
      icon="trash-outline"
      label="Delete stringing"
      color={colors.danger}
      onPress={() => confirmDelete(restring.id)}
    />
  );

  return (
    <FormScreen
      title={restring ? 'Edit stringing' : 'Mark restrung'}
      form={form}
      headerAction={deleteButton}
    >
      <StringingSummary racket={racket} restring={restring} />
      <Pair>
        <TensionField
          label={values.crossTension.trim() ? 'Mains tension' : 'Tension'}
          sport={racket.sport}
          {...bindField('tension')}
        />
        <DateField label="Strung on" {...bindField('date')} />
      </Pair>
      {isBeforeCurrentStrings && (
        <Notice
          icon="time-outline"
          message="That is before the current strings went in, so this only adds to the racket’s history."
        />
      )}
      <SegmentedField
        label="String type"
        options={STRING_TYPE_OPTIONS}
        {...bindField('stringType')}
      />
      {isMinTensionEditable(values, context) && (
        <MinTensionField
          stringing={parseRestringFields(values, context).stringing}
          {...bindField('minTension')}
          onReset={(minTension) => form.setFields({ minTension })}
        />
      )}
      <StringSetupFields form={form} />
      {!restring && !isBeforeCurrentStrings && (
        <AppText variant="caption" isCentered>
          New strings start the match count again.
        </AppText>
      )}
    </FormScreen>
  );
}
