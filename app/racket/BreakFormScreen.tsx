import { useNavigation } from '@react-navigation/native';

import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';
import { MissingItemScreen } from '@/components/screen/MissingItemScreen';
import { useActions } from '@/contexts/StoreContext';
import { findBreakDateError } from '@/domain/forms/dateFields';
import type { Racket, Restring } from '@/domain/schemas';
import { useForm } from '@/hooks/useForm';
import { useRacket, useRacketHistory, useToday } from '@/hooks/useLogbook';

import type { ScreenProps } from '../navigation/routes';
import { StringingSummary } from './components/StringingSummary';

export function BreakFormScreen({ route }: ScreenProps<'BreakForm'>) {
  const racket = useRacket(route.params.racketId);
  const restring = useRacketHistory(route.params.racketId).lives.at(-1)?.restring;
  return racket && restring ? (
    <BreakForm racket={racket} restring={restring} />
  ) : (
    <MissingItemScreen itemName="racket" />
  );
}

function BreakForm({ racket, restring }: { racket: Racket; restring: Restring }) {
  const navigation = useNavigation();
  const { setBreakDate } = useActions();
  const today = useToday();
  const form = useForm<{ brokeOn: string }, string>({
    createValues: () => ({ brokeOn: today }),
    parseValues({ brokeOn }) {
      const error = findBreakDateError(brokeOn, restring.date, today);
      return error ? { errors: { brokeOn: error } } : { output: brokeOn };
    },
    onSubmit(brokeOn) {
      setBreakDate(restring.id, brokeOn);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Strings broke" form={form}>
      <StringingSummary racket={racket} />
      <DateField label="Broke on" {...form.bindField('brokeOn')} />
      <Notice
        icon="flash-outline"
        message="The racket shows Restring until you mark it restrung, and sends no reminder. You can undo this on the racket’s page."
      />
    </FormScreen>
  );
}
