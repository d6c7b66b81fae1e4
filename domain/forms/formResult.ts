import type * as z from 'zod/mini';

export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

export type FormResult<Values, Output> = { output: Output } | { errors: FormErrors<Values> };

/** The first message of each field whose value in `candidate` violates its schema in `shape`. */
export function findFieldErrors<Field extends string>(
  shape: Record<NoInfer<Field>, z.ZodMiniType>,
  candidate: Record<Field, unknown>,
): Partial<Record<Field, string>> {
  const errors: Partial<Record<Field, string>> = {};
  for (const field in candidate) {
    const message = shape[field].safeParse(candidate[field]).error?.issues[0]?.message;
    if (message) errors[field] = message;
  }
  return errors;
}

export function hasErrors(errors: Partial<Record<string, string>>): boolean {
  return Object.values(errors).some(Boolean);
}
