export const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch'] as const;

/** A string matches the whole accessible name, or the part of it before a comma. */
export function createNamePattern(name: string | RegExp): RegExp {
  return typeof name === 'string' ? new RegExp(`^${RegExp.escape(name)}(,|$)`) : name;
}
