import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { LinksTab } from '@/src/components/topic/LinksTab';
import { useToastStore } from '@/src/lib/overlays/toasts';
import { createTestDocument } from '@/tests/support/branchData';
import { updateRecordPatch } from '@/src/lib/model/patch';

import { pressButtons } from './support/pressButtons';
import { renderInEditor } from './support/renderInEditor';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn(async () => true) }));

const LINK = 'https://example.com/Rooms?a=1&b=2#c';

function renderLinksTab(links = [LINK], role = 'owner') {
  const document = createTestDocument(['Root']);
  document.applyPatches([updateRecordPatch('topics', 'root', { links })]);
  renderInEditor(<LinksTab topicId="root" />, document, role);
  return { getLinks: () => document.getTopic('root').links };
}

async function expectToast(text) {
  await waitFor(() => expect(useToastStore.getState().toast?.message).toContain(text));
}

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true));

test('a query and fragment reach the opener unchanged', () => {
  renderLinksTab();
  fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL).toHaveBeenCalledWith(LINK);
});

test('an unsafe link that another client stored never reaches the opener', async () => {
  renderLinksTab(['javascript:run()']);
  fireEvent.press(screen.getByRole('link'));
  await expectToast('Only web, e-mail and phone links');
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a link that no app can open gives a message', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  renderLinksTab();
  fireEvent.press(screen.getByRole('link'));
  await expectToast("Couldn't open this link");
});

test('pasting adds the link on the clipboard', async () => {
  Clipboard.getStringAsync.mockResolvedValue('example.org/a\n');
  const { getLinks } = renderLinksTab([]);
  await pressButtons('Paste link');
  await waitFor(() => expect(getLinks()).toEqual(['https://example.org/a']));
});

test('pasting other text gives a message', async () => {
  Clipboard.getStringAsync.mockResolvedValue('Buy milk');
  renderLinksTab([]);
  await pressButtons('Paste link');
  await expectToast('No link to paste');
});

test('editing replaces the link', async () => {
  const { getLinks } = renderLinksTab();
  await pressButtons('Options for example.com', 'Edit');
  fireEvent.changeText(screen.getByDisplayValue(LINK), 'example.org');
  await pressButtons('Save');
  await waitFor(() => expect(getLinks()).toEqual(['https://example.org']));
});

test('a duplicate is refused inside the dialog', async () => {
  renderLinksTab();
  await pressButtons(/Add link/);
  fireEvent.changeText(screen.getByLabelText('Address'), LINK);
  await pressButtons('Add');
  expect(await screen.findByText('This topic already has that link.')).toBeOnTheScreen();
});

test('removing takes the link off the topic', async () => {
  const { getLinks } = renderLinksTab();
  await pressButtons('Options for example.com', 'Remove');
  expect(getLinks()).toEqual([]);
});

test('a viewer can copy a link', async () => {
  renderLinksTab([LINK], 'viewer');
  await pressButtons('Options for example.com', 'Copy');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(LINK);
});

test('a viewer gets no editing controls', async () => {
  renderLinksTab([LINK], 'viewer');
  await pressButtons('Options for example.com');
  expect(screen.queryByText(/Add link|Paste link|Edit|Remove/, { includeHiddenElements: true })).toBeNull();
});
