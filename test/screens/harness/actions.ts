import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  type Element,
  getActiveLayer,
  getButton,
  getField,
  type Name,
} from './queries';

/** Unlike fireEventAsync, does not wait for the promise that a handler returns. */
export const dispatchEvent = (element: Element, name: string, data?: unknown) =>
  act(async () => {
    fireEvent(element, name, data);
  });

export const pressByRole = (role: string, name: Name) =>
  dispatchEvent(getActiveLayer().getByRole(role, {name}), 'press');

export const pressButton = (name: Name) => pressByRole('button', name);

/** Both presses arrive before React renders the effect of the first. */
export async function doublePressButton(name: Name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Navigates through the side menu. */
export async function openScreen(title: string) {
  await pressButton('Menu');
  await pressButton(title);
}

/** Replaces the text of a field and leaves the focus in it. */
export const typeText = (label: string, text: string) =>
  dispatchEvent(getActiveLayer().getByLabelText(label), 'changeText', text);

export const blurField = (label: string) =>
  dispatchEvent(getField(label), 'blur');

/** Opens the dropdown that is labelled "`label`: …" and picks an option. */
export async function selectOption(label: string, option: string) {
  await pressButton(new RegExp(`^${label}: `));
  await pressByRole('radio', option);
}

/** Sends the event of the native picker, whose items are not in the tree. */
export async function selectPickerItem(label: string, itemLabel: string) {
  const picker = screen.getByLabelText(label);
  const items: {label: string}[] = picker.props.items;
  const newIndex = items.findIndex(item => item.label === itemLabel);
  if (newIndex < 0) {
    throw new Error(`Picker "${label}" has no item "${itemLabel}"`);
  }
  await dispatchEvent(picker, 'change', {nativeEvent: {newIndex}});
}

/** Drags the native slider to `stepCount` steps above its minimum. */
export const dragSlider = (label: string, stepCount: number) =>
  dispatchEvent(
    screen.getByLabelText(label).findByProps({importantForAccessibility: 'no'}),
    'valueChange',
    stepCount,
  );
