import { useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { FormErrors, FormResult } from '@/domain/forms/formResult';

interface FormOptions<Values, Output> {
  createValues(): Values;
  /** Values to resume from. The form counts as changed while they differ from `createValues`. */
  draftValues?: Values;
  parseValues(values: Values): FormResult<Values, Output>;
  onSubmit(output: Output): void;
}

export interface FieldBinding<Value> {
  value: Value;
  error?: string;
  onChange(value: Value): void;
}

export interface Form<Values> {
  values: Values;
  /** Empty until a submit has failed. From then on it follows every change. */
  errors: FormErrors<Values>;
  isChanged: boolean;
  setFields(changes: Partial<Values>): void;
  /** The props of the control that edits the field `name`. */
  bindField<Name extends keyof Values>(name: Name): FieldBinding<Values[Name]>;
  /** Calls `onSubmit` at most once. */
  submitForm(): void;
  /** A finished form closes without asking. Submitting finishes it. */
  markFinished(): void;
  isFinished(): boolean;
}

export function useForm<Values, Output>(options: FormOptions<Values, Output>): Form<Values> {
  const { system } = useServices();
  const [initialValues] = useState(options.createValues);
  const [values, setValues] = useState(options.draftValues ?? initialValues);
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const isFinishedRef = useRef(false);

  function submitForm(): void {
    if (isFinishedRef.current) return;
    const result = options.parseValues(values);
    const isValid = 'output' in result;
    isFinishedRef.current = isValid;
    setHasFailedSubmit(!isValid);
    system.playHaptic(isValid ? 'success' : 'error');
    if (isValid) options.onSubmit(result.output);
  }

  const result = hasFailedSubmit ? options.parseValues(values) : undefined;
  const errors: FormErrors<Values> = result && 'errors' in result ? result.errors : {};
  return {
    values,
    errors,
    isChanged: JSON.stringify(values) !== JSON.stringify(initialValues),
    setFields: (changes) => setValues((current) => ({ ...current, ...changes })),
    bindField: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => setValues((current) => ({ ...current, [name]: value })),
    }),
    submitForm,
    markFinished: () => {
      isFinishedRef.current = true;
    },
    isFinished: () => isFinishedRef.current,
  };
}
