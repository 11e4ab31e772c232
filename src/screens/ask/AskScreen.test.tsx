import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Account, AskQuery, Item } from '../../../common/api/types';
import { buildAccount, buildNote } from '../../../tests/support/records';
import { renderApp, type RouteHandlers } from '../../../tests/support/renderApp';
import type { Services } from '../../services';

const NOTE = buildNote({ title: 'Vendor shortlist', body: 'Contoso and Fabrikam' });
const CITATION = {
  citationNumber: 1,
  itemId: NOTE.id,
  snippet: NOTE.body,
  authorRole: 'user',
  turnId: null,
};

function createAnswerStream() {
  const text = Object.entries({ token: { text: 'Contoso [1].' }, citation: CITATION, done: {} })
    .map(([name, data]) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`)
    .join('');
  return new ReadableStream({
    start: (controller) => controller.enqueue(new TextEncoder().encode(text)),
  });
}

interface AskOptions {
  account?: Partial<Account>;
  items?: Item[];
  askQueries?: AskQuery[];
  routes?: RouteHandlers;
}

/** Opens Ask with a server that syncs only askQueries and gives every question the same answer. */
async function renderAsk({
  account: fields,
  items = [NOTE],
  askQueries = [],
  routes,
}: AskOptions = {}) {
  const account = buildAccount({ aiConsent: true, ...fields });
  const page = {
    items: [],
    contexts: [],
    askQueries,
    purgedIds: [],
    cursor: 0,
    hasMore: false,
  };
  const askBodies: Record<string, unknown>[] = [];
  const fetch: Services['fetch'] = async (url, { body }) => {
    if (!url.endsWith('/ask')) throw new TypeError('Network request failed');
    askBodies.push(JSON.parse(body!));
    return { status: 200, body: createAnswerStream(), json: async () => null };
  };
  const app = await renderApp({
    account,
    items,
    routes: { 'GET /sync/pull': () => ({ data: { ...page, account } }), ...routes },
    services: { fetch },
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Ask' }));
  return { ...app, askBodies };
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function sendQuestion(question: string) {
  await userEvent.paste(await screen.findByLabelText('Question'), question);
  await pressButton('Send');
}

test('consent that cannot reach the server is not given', async () => {
  await renderAsk({ account: { aiConsent: false } });

  await pressButton('Accept');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Question')).not.toBeOnTheScreen();
});

test('Copy leaves out the citation marks', async () => {
  const { services } = await renderAsk();
  await sendQuestion('Which vendor?');

  await pressButton('Copy');

  expect(services.device.copyText).toHaveBeenCalledWith('Contoso.');
});

test('a source in Trash shows no quotation', async () => {
  await renderAsk({ items: [{ ...NOTE, deletedAt: NOTE.createdAt }] });

  await sendQuestion('Which vendor?');

  expect(await screen.findByText('Source deleted')).toBeOnTheScreen();
  expect(screen.queryByText(/Fabrikam/)).not.toBeOnTheScreen();
});

test('a follow-up names the answer before it', async () => {
  const { askBodies } = await renderAsk();
  await sendQuestion('Which vendor?');
  await screen.findByText('Sources');

  await sendQuestion('Why?');

  await waitFor(() => expect(askBodies).toHaveLength(2));
  expect(askBodies[1]!.previousAskId).toBe(askBodies[0]!.askId);
});

test('a follow-up to an answer from the history keeps its item scope', async () => {
  const askQuery: AskQuery = {
    id: 'ask-1',
    question: 'Which vendor?',
    preset: null,
    contextId: null,
    itemIds: [NOTE.id],
    previousAskId: null,
    answer: 'Contoso.',
    citations: [],
    creditsUsed: 1,
    createdAt: NOTE.createdAt,
  };
  const { askBodies } = await renderAsk({ askQueries: [askQuery] });
  await pressButton('History');
  await userEvent.press(await screen.findByText('Which vendor?'));
  await screen.findByRole('button', { name: 'Copy' });

  await sendQuestion('Why?');

  await waitFor(() =>
    expect(askBodies).toMatchObject([{ itemIds: [NOTE.id], previousAskId: 'ask-1' }]),
  );
});

test('a preset can be sent without a question', async () => {
  const { askBodies } = await renderAsk();
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Action plan' }));

  await pressButton('Send');

  await waitFor(() => expect(askBodies).toMatchObject([{ preset: 'actionPlan', question: '' }]));
});

test('no question is sent while a local change has not reached the server', async () => {
  const { askBodies } = await renderAsk({ routes: { 'POST /sync/push': () => ({ status: 400 }) } });
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await sendQuestion('Which vendor?');
  await pressButton('Save as note');
  await screen.findByRole('button', { name: 'Open note' });

  await sendQuestion('Why?');

  expect(await screen.findByText(/latest changes could not be synced/)).toBeOnTheScreen();
  expect(askBodies).toHaveLength(1);
  warn.mockRestore();
});

test('an overlong question is kept, and cannot be sent', async () => {
  await renderAsk();

  await userEvent.paste(await screen.findByLabelText('Question'), 'a'.repeat(2_003));

  expect(screen.getByText('This question is 3 characters too long.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
