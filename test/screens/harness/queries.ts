import {screen, within} from '@testing-library/react-native';
import {Modal} from 'react-native';

export type Element = typeof screen.root;
export type Name = string | RegExp;

/** Queries for what can be touched: an open dialog, or else the screen. */
export function getActiveLayer() {
  const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return dialog ? within(dialog) : screen;
}

export const getButton = (name: Name) =>
  getActiveLayer().getByRole('button', {name});

export const getField = (label: string) => screen.getByLabelText(label);

const getTextContent = (node: Element | string): string =>
  typeof node === 'string'
    ? node.replaceAll('\u00a0', ' ')
    : node.children.map(getTextContent).join('');

/** The visible strings inside `element`, in reading order, without icons. */
export const getTexts = (element: Element) =>
  within(element).queryAllByText(/\S/).map(getTextContent);

/** The strings of each element with `role`: table rows, tiles or headings. */
export const getTextsByRole = (role: string) =>
  screen.queryAllByRole(role).map(getTexts);

/** The large number of a result, or null if the screen shows none. */
export function queryFigure() {
  const figure = screen.queryByTestId('figure');
  return figure && getTextContent(figure);
}

/** The title, athlete name and result of each listed record. */
export const getRecordRows = () =>
  screen.queryAllByTestId('record').map(row => {
    const [title, hint = '', result] = getTexts(row);
    return [title, hint.split(' · ')[0], result];
  });

export const getScreenTitle = () => getTextsByRole('heading').flat()[0];
