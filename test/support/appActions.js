import { fireEvent, screen } from '@testing-library/react-native';

// Every action finds its control by role and label, as a screen reader does.

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectTab(name) {
  return pressControl('tab', name);
}

/** `values` maps each field's label to its text. */
export async function fillFields(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** Opens Book Detail from "New arrivals" on Home. */
export function openBookDetail(title) {
  return pressButton(`${title.title}, ${title.author}`);
}

export async function openShelf(segment = 'Loans') {
  await selectTab('My Shelf');
  await selectTab(segment);
}

export async function openProfileItem(name) {
  await selectTab('Profile');
  await pressButton(name);
}

/** Borrows `title` from Home and waits until its download has opened. */
export async function borrowAndOpen(title) {
  await openBookDetail(title);
  await pressButton('Borrow');
  await screen.findByTestId(title.format === 'pdf' ? 'pdf-view' : 'web-view');
}
