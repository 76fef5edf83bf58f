import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { GUEST_ID } from '../../../services/lists/entryFormat';
import { createFileStore } from '../../../services/storage/fileStore';
import { createListStore } from '../../../services/lists/listStore';
import { buildList, buildMotion } from '../../support/features/lists.js';
import { storedFiles } from '../support/memoryFileSystem';
import { renderApp } from '../support/renderApp';
import { storeSession, TEST_USER } from '../support/session';
import { resizeWindow, restoreWindow } from '../support/window';
import { createFakeListServer } from './fakeListServer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const LIST = buildList({ motionIds: ['1', '2', '3'] });
const LIST_PATH = `saved/${LIST.id}`;
const SHARED_LIST = { name: 'From a coach', description: null, items: [buildMotion('1')] };
const REVOKED_LINK_REPLY = { status: 404, error: { code: 'not_found', message: 'Link revoked.' } };

function storeList(ownerId, list) {
  return createListStore(createFileStore('lists')).applyChange(ownerId, list);
}

async function renderGuestList(path, list = LIST) {
  await storeList(GUEST_ID, list);
  await renderApp({ path });
}

async function renderSignedIn({ path, listOwnerId, handleSync }) {
  await storeList(listOwnerId, LIST);
  await storeSession();
  await renderApp({ path, routes: { 'POST /lists/sync': handleSync } });
}

async function pressButton(name, index = 0) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons[index]));
}

function getListedMotionIds() {
  return screen.getAllByLabelText(/^\d\. THW adopt/).map((row) => row.props['aria-label'].at(-1));
}

function countListFiles(ownerId) {
  return [...storedFiles.keys()].filter((path) => path.startsWith(`document/lists/${ownerId}`))
    .length;
}

describe('editing', () => {
  afterEach(restoreWindow);

  test('a motion is saved into a new list', async () => {
    await renderApp({ path: 'motions/1' });
    await pressButton('Save to list');
    fireEvent.changeText(await screen.findByLabelText('List name'), 'Week 1');
    await pressButton('Create and save');
    expect(await screen.findByText('Saved to Week 1')).toBeOnTheScreen();
  });

  test('closing the sheet asks before it discards a typed name', async () => {
    await renderApp({ path: 'motions/1' });
    await pressButton('Save to list');
    fireEvent.changeText(await screen.findByLabelText('List name'), 'Week 1');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('List name')).toHaveDisplayValue('Week 1');
  });

  test('a full list refuses another motion', async () => {
    const motionIds = Array.from({ length: 1000 }, (_, index) => String(index + 100));
    await renderGuestList('motions/1', buildList({ motionIds }));
    await pressButton('Save to list');
    fireEvent.press(await screen.findByRole('checkbox'));
    expect(await screen.findByText(/A list can hold up to 1,000 motions/)).toBeOnTheScreen();
  });

  test('a list is renamed and described', async () => {
    await renderGuestList(LIST_PATH);
    await pressButton('Edit list');
    fireEvent.changeText(screen.getByLabelText('List name'), 'Finals');
    fireEvent.changeText(screen.getByLabelText('Description (optional)'), 'For the seniors');
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Finals' })).toBeOnTheScreen();
    expect(screen.getByText('For the seniors')).toBeOnTheScreen();
  });

  test('Cancel asks before it discards a typed description', async () => {
    await renderGuestList(LIST_PATH);
    await pressButton('Edit list');
    fireEvent.changeText(screen.getByLabelText('Description (optional)'), 'For the seniors');
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Description (optional)')).toHaveDisplayValue('For the seniors');
  });

  test('a typed description survives a rotation from two panes to one', async () => {
    resizeWindow({ width: 844, height: 390 });
    await renderGuestList('saved');
    await pressButton('Edit list');
    fireEvent.changeText(screen.getByLabelText('Description (optional)'), 'For the seniors');
    resizeWindow({ width: 390, height: 844 });
    expect(screen.getByLabelText('Description (optional)')).toHaveDisplayValue('For the seniors');
  });

  test('a list is deleted after confirmation', async () => {
    await renderGuestList(LIST_PATH);
    await pressButton('Delete list');
    await screen.findByText('Delete Term plan?');
    fireEvent.press(screen.getByLabelText('Delete'));
    expect(await screen.findByText('Create your first list')).toBeOnTheScreen();
  });

  test('Undo restores a removed motion', async () => {
    await renderGuestList(LIST_PATH);
    await pressButton('Remove from list');
    expect(screen.queryByText('THW adopt proposal 1')).toBeNull();
    await pressButton('Undo');
    expect(await screen.findByText('THW adopt proposal 1')).toBeOnTheScreen();
  });

  test('Move down swaps a motion with the next', async () => {
    await renderGuestList(`${LIST_PATH}/reorder`);
    await pressButton('Move down');
    await waitFor(() => expect(getListedMotionIds()).toEqual(['2', '1', '3']));
  });

  test('a generated motion opens from its copy without a server', async () => {
    const motion = buildMotion(LIST.id, { source: 'Generated', infoslide: 'Stored context' });
    const list = buildList({ motions: [motion] });
    await renderGuestList(`saved/${list.id}/motions/${motion.id}`, list);
    expect(await screen.findByText('Stored context')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('the CSV export goes to the share sheet', async () => {
    await renderGuestList(LIST_PATH);
    await pressButton('Share list');
    await pressButton(/Export as CSV/);
    expect(storedFiles.get(shareAsync.mock.calls[0][0])).toContain('THW adopt proposal 3');
  });

  test('a share link goes to the share sheet', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
    const link = { token: 'abc', url: 'https://crossbench.test/shared/abc' };
    await storeList(TEST_USER.id, LIST);
    await storeSession();
    await renderApp({ path: LIST_PATH, routes: { [`GET /lists/${LIST.id}/share`]: () => link } });
    await pressButton('Share list');
    await pressButton('Send link');
    expect(shareSpy).toHaveBeenCalledWith({ message: link.url });
  });

  test("a revoked link shows the server's refusal", async () => {
    await renderApp({
      path: 'shared/abc',
      routes: { 'GET /shared-lists/abc': () => REVOKED_LINK_REPLY },
    });
    expect(await screen.findByText('Link revoked.')).toBeOnTheScreen();
  });

  test('a shared list is hidden when its link is revoked while it is open', async () => {
    const handleRequest = jest.fn(() => REVOKED_LINK_REPLY).mockReturnValueOnce(SHARED_LIST);
    await renderApp({ path: 'shared/abc', routes: { 'GET /shared-lists/abc': handleRequest } });
    await screen.findByText(SHARED_LIST.name);
    await act(async () => fireEvent(screen.getByText(SHARED_LIST.name), 'refresh'));
    await screen.findByText('Link revoked.');
    expect(screen.queryByText(SHARED_LIST.name)).toBeNull();
  });

  test('a share link opens as a deep link', async () => {
    await renderApp({ path: 'shared/abc', routes: { 'GET /shared-lists/abc': () => SHARED_LIST } });
    expect(await screen.findByRole('heading', { name: 'From a coach' })).toBeOnTheScreen();
  });
});

describe('damaged list data', () => {
  const DAMAGED_PATH = `document/lists/guest_pending_${LIST.id}`;

  beforeEach(async () => {
    storedFiles.set(DAMAGED_PATH, 'damaged text');
    await renderApp({ path: 'saved' });
    await pressButton('Review');
  });

  test('is exported as it was stored', async () => {
    await pressButton('Export the data');
    expect(storedFiles.get(shareAsync.mock.lastCall[0])).toBe('damaged text');
  });

  test('is deleted on request', async () => {
    await pressButton('Discard it');
    expect(storedFiles.has(DAMAGED_PATH)).toBe(false);
  });
});

describe('accounts', () => {
  test.each([
    ['Saved', 'saved'],
    ['a list', LIST_PATH],
  ])('%s shows a skeleton during the first sync', async (_, path) => {
    const handleSync = jest.fn(() => new Promise(() => {}));
    await storeSession();
    await renderApp({ path, routes: { 'POST /lists/sync': handleSync } });
    await waitFor(() => expect(handleSync).toHaveBeenCalled());
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('lists stay visible after a 401', async () => {
    const handleSync = () => ({
      status: 401,
      error: { code: 'unauthenticated', message: 'Expired' },
    });
    await renderSignedIn({ path: 'saved', listOwnerId: TEST_USER.id, handleSync });
    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.getByText(LIST.name)).toBeOnTheScreen();
  });

  test('a list made after a 401 belongs to the account that was signed in', async () => {
    await storeList(TEST_USER.id, LIST);
    await renderApp({ path: 'saved' });
    await pressButton('New list');
    fireEvent.changeText(screen.getByLabelText('List name'), 'Week 2');
    await pressButton('Create');
    await waitFor(() => expect(countListFiles(TEST_USER.id)).toBe(2));
  });

  test("another account's lists are neither shown nor sent", async () => {
    const { handleSync, listsById } = createFakeListServer();
    await renderSignedIn({ path: 'saved', listOwnerId: 'other', handleSync });
    await screen.findByText('Synced with your account');
    expect(screen.queryByText(LIST.name)).toBeNull();
    expect(listsById.size).toBe(0);
  });

  test("another account's lists are sent once the user moves them", async () => {
    const { handleSync, listsById } = createFakeListServer();
    await renderSignedIn({ path: 'saved', listOwnerId: 'other', handleSync });
    await pressButton('Review');
    await pressButton('Move to my account');
    await waitFor(() => expect([...listsById.values()]).toMatchObject([{ name: LIST.name }]));
  });

  test("another account's lists keep their creation times when moved", async () => {
    const { handleSync, listsById } = createFakeListServer();
    await renderSignedIn({ path: 'saved', listOwnerId: 'other', handleSync });
    await pressButton('Review');
    await pressButton('Move to my account');
    await waitFor(() =>
      expect([...listsById.values()]).toMatchObject([{ createdAt: LIST.createdAt }]),
    );
  });

  test('signing out takes the synced lists off the device', async () => {
    const { handleSync, listsById } = createFakeListServer();
    await renderSignedIn({ path: 'more', listOwnerId: TEST_USER.id, handleSync });
    await pressButton(/Sign out/);
    await screen.findByRole('button', { name: 'Sign in' });
    expect(listsById.get(LIST.id)).toEqual(LIST);
    expect(countListFiles(TEST_USER.id)).toBe(0);
  });

  test('signing out asks first when a change is unsent', async () => {
    await renderSignedIn({ path: 'more', listOwnerId: TEST_USER.id });
    await pressButton(/Sign out/);
    await pressButton('Stay signed in');
    expect(countListFiles(TEST_USER.id)).toBe(1);
  });
});
