import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { CONTROL_ROLES, createNamePattern } from '@/scripts/preview/controlQueries';

import { setToday } from './createTestServices';
import { advanceTime } from './renderApp';

const CONTROL_ROLE = new RegExp(`^(${CONTROL_ROLES.join('|')})$`);

export function queryControls(name) {
  return screen
    .queryAllByLabelText(createNamePattern(name))
    .filter(({ props }) => CONTROL_ROLE.test(props.role));
}

export function getControl(name) {
  const [control] = queryControls(name);
  if (control) return control;
  const names = screen.queryAllByRole(CONTROL_ROLE).map(({ props }) => props.accessibilityLabel);
  throw new Error(`No control is named ${name}. The controls are:\n${names.join('\n')}`);
}

export async function pressControls(...names) {
  for (const name of names) {
    await fireEvent.press(getControl(name));
    await advanceTime();
  }
}

/** Both presses arrive before the next render. */
export async function pressControlTwice(name) {
  const { onClick } = getControl(name).props;
  await act(async () => [1, 2].forEach(() => onClick({})));
  await advanceTime();
}

export function getInput(label) {
  return screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel))
    await fireEvent.changeText(getInput(label), text);
}

/** The error beside the field with `label`. */
export function getFieldError(label) {
  return within(screen.getByTestId(`field-${label}`)).getByRole('alert');
}

export function getSlider() {
  return screen.getByRole('slider', { name: 'Perceived tension' });
}

export async function moveSlider(tensionLbs) {
  await fireEvent(getSlider(), 'change', { nativeEvent: { value: tensionLbs } });
  await advanceTime();
}

/** Opens the option list where the platform needs that, and returns the native picker. */
export async function openPicker(label) {
  if (Platform.OS === 'ios') await pressControls(label);
  return screen.getByLabelText(label);
}

export async function selectOption(label, optionLabel) {
  const picker = await openPicker(label);
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  if (Platform.OS === 'ios') {
    await fireEvent(picker, 'change', {
      nativeEvent: { newValue: picker.props.items[index].value, newIndex: index },
    });
    await pressControls('Done');
  } else {
    await fireEvent(picker, 'select', { nativeEvent: { position: index } });
    await advanceTime();
  }
}

export async function pickDate(label, date) {
  await pressControls(label);
  while (queryControls(date).length === 0) {
    const firstVisibleDate = getControl(/^\d{4}-\d\d-01$/).props.accessibilityLabel;
    await pressControls(date < firstVisibleDate ? 'Previous month' : 'Next month');
  }
  await pressControls(date);
}

export async function changeAppState({ system }, state) {
  await act(async () => system.emitAppState(state));
  await advanceTime();
}

/** Presses "Choose a file" and answers the file picker with `content`. */
export async function chooseFile({ files }, content) {
  files.chooseContent = async () =>
    typeof content === 'string' ? new TextEncoder().encode(content) : content;
  await pressControls('Choose a file');
}

/** Starts on a screen that has "Add racket". `choices` are the segments to press. */
export async function addRacket(fields, ...choices) {
  await pressControls('Add racket', ...choices);
  await fillFields(fields);
  await pressControls('Save');
}

/** Starts and ends on Home. */
export async function logMatch({ racketName, date, perceivedTensionLbs } = {}) {
  await pressControls('Add record');
  if (racketName) await selectOption('Racket', racketName);
  if (date) await pickDate('Date', date);
  if (perceivedTensionLbs) await moveSlider(perceivedTensionLbs);
  await pressControls('Save', 'Back');
}

/** The racket's card on Home. */
export function getRacketCard(name = 'Blade 98') {
  return within(getControl(name));
}

/** Brings the app to the foreground on a later date. */
export async function returnOnDate(services, date) {
  setToday(date);
  await changeAppState(services, 'foreground');
}

export async function openNotification({ notifications }, racketId) {
  await act(async () => notifications.openNotification(racketId));
  await advanceTime();
}
