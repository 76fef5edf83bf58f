import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { storeSession } from '../support/session';
import { resizeWindow, restoreWindow } from '../support/window';

const TAB_URL = 'https://tab.example/gannet/';
const CREATED_AT = '2026-03-07T12:00:00Z';
const REVIEW = {
  id: '1',
  url: TAB_URL,
  isFinished: true,
  details: { name: 'Gannet Open', year: null, format: 'BP', level: null, region: null },
  speakerCount: 16,
  judgeCount: 8,
  institutionCount: 0,
  institutions: [],
  failedPages: [],
  changedPages: [],
  rounds: [{ sequence: 1, name: 'Round 1', motions: [{ text: 'That ferries should be free' }] }],
  submissions: [{ id: '1', tournamentName: null, note: 'Held last March.' }],
};

const createPage = (items) => ({ items, total: items.length, page: 1, size: 30 });

function createRecordRequest(id, name) {
  return { id, name, kind: 'Correction', details: 'Misspelt.', email: null, createdAt: CREATED_AT };
}

afterEach(restoreWindow);

function createSubmissionRoutes() {
  const submissions = [];
  const routes = {
    'GET /submissions': () => createPage(submissions),
    'POST /submissions': ({ body }) => {
      if (body.url !== TAB_URL) {
        const choices = [{ name: 'Gannet Open', url: TAB_URL }];
        return {
          status: 400,
          error: { code: 'ambiguous_site', message: 'Choose one.', field: 'url', choices },
        };
      }
      submissions.push({
        ...body,
        id: '1',
        status: 'Pending',
        stage: 'review',
        createdAt: CREATED_AT,
      });
      return submissions[0];
    },
  };
  return { routes, submissions };
}

async function submitUrl(url, routes) {
  await storeSession();
  await renderApp({ path: 'contribute', routes });
  fireEvent.changeText(await screen.findByLabelText('Tab URL'), url);
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));
}

test('a private key never leaves the device', async () => {
  const { routes, submissions } = createSubmissionRoutes();

  await submitUrl(`${TAB_URL}privateurls/k3y9/`, routes);

  await screen.findByText('Pending');
  expect(submissions[0].url).toBe(TAB_URL);
});

test('a double tap on Submit sends the tab once', async () => {
  const { routes, submissions } = createSubmissionRoutes();

  await submitUrl(TAB_URL, routes);
  fireEvent.press(screen.getByRole('button', { name: 'Submit' }));

  await screen.findAllByText('Pending');
  expect(submissions).toHaveLength(1);
});

test("choosing one of a site's tournaments submits it", async () => {
  await submitUrl('tab.example', createSubmissionRoutes().routes);

  fireEvent.press(await screen.findByText('Gannet Open'));

  expect(await screen.findByText('tab.example/gannet')).toBeOnTheScreen();
});

test("editing the link hides the refused site's tournaments", async () => {
  await submitUrl('tab.example', createSubmissionRoutes().routes);
  await screen.findByText('Gannet Open');

  await act(async () => fireEvent.changeText(screen.getByLabelText('Tab URL'), TAB_URL));

  expect(screen.queryByText('Gannet Open')).toBeNull();
});

test('offline, Contribute says so and keeps the link', async () => {
  await submitUrl(TAB_URL);

  await screen.findByText(/You're offline\. Check/);
  expect(screen.getByLabelText('Tab URL')).toHaveDisplayValue(TAB_URL);
});

test('Approve sends the details that the moderator entered', async () => {
  const approveReview = jest.fn(() => ({ tournamentId: '7' }));
  await storeSession({ isModerator: true });
  await renderApp({
    path: 'moderation/tabs/1',
    routes: {
      'GET /tab-reviews': () => createPage([]),
      'GET /tab-reviews/1': () => REVIEW,
      'POST /tab-reviews/1/approve': approveReview,
    },
  });

  fireEvent.changeText(await screen.findByLabelText('Year'), '2026');
  fireEvent.press(screen.getByRole('radio', { name: 'Novice' }));
  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

  await screen.findByText('Nothing to review');
  expect(approveReview.mock.calls[0][0].body).toEqual({
    ...REVIEW.details,
    year: 2026,
    level: 'Novice',
  });
});

describe('record requests', () => {
  const requests = [createRecordRequest('1', 'Odile'), createRecordRequest('2', 'Pascal')];

  async function renderAsModerator(path, listRequests) {
    await storeSession({ isModerator: true });
    await renderApp({ path, routes: { 'GET /record-requests': listRequests } });
  }

  async function typeCorrectionInSplitView() {
    resizeWindow({ width: 844, height: 390 });
    await renderAsModerator('record-requests', () => createPage(requests));
    const field = await screen.findByLabelText('Correct name');
    await act(async () => fireEvent.changeText(field, 'Odila'));
  }

  test('a typed correction survives a rotation', async () => {
    await typeCorrectionInSplitView();

    resizeWindow({ width: 390, height: 844 });

    expect(screen.getByLabelText('Correct name')).toHaveDisplayValue('Odila');
  });

  test('selecting another request asks before it discards a typed correction', async () => {
    await typeCorrectionInSplitView();

    fireEvent.press(screen.getByText('Pascal'));

    expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
  });

  test('a link opens a request that is on a later page of the queue', async () => {
    await renderAsModerator('record-requests/2', ({ query }) => {
      const page = Number(query.page);
      return { items: [requests[page - 1]], total: 2, page, size: 1 };
    });

    expect(await screen.findByText('Pascal')).toBeOnTheScreen();
  });
});

test('a failed Show more in My submissions is reported', async () => {
  const submission = { id: '1', url: TAB_URL, status: 'Imported', createdAt: CREATED_AT };
  const listSubmissions = jest
    .fn(() => Promise.reject(new TypeError('Network request failed')))
    .mockReturnValueOnce({ ...createPage([submission]), total: 31 });
  await storeSession();
  await renderApp({ path: 'contribute', routes: { 'GET /submissions': listSubmissions } });

  fireEvent.press(await screen.findByText('Show more'));

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test("the previous search's records cannot be ticked while the next search loads", async () => {
  const latestAppearance = { tournamentName: 'Gannet Open' };
  const person = { id: '7', name: 'Odile', tournamentCount: 1, latestAppearance };
  const searchRecords = jest
    .fn(() => new Promise(() => {}))
    .mockReturnValueOnce(createPage([person]));
  await storeSession({ isModerator: true });
  await renderApp({
    path: 'record-requests/1',
    routes: {
      'GET /record-requests': () => createPage([createRecordRequest('1', person.name)]),
      'GET /record-requests/people': searchRecords,
    },
  });
  await screen.findByText(/Record 7/);

  fireEvent.changeText(screen.getByLabelText('Search records'), 'Pascal');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText(/Record 7/)).toBeNull();
});
