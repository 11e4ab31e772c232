import { screen, userEvent } from '@testing-library/react-native';

import type { Account, Chat } from '../../../common/api/types';
import { buildChat, buildTurns } from '../../../tests/support/records';
import { renderApp } from '../../../tests/support/renderApp';

async function openChat(
  answer: string,
  fields: Partial<Chat> = {},
  account: Partial<Account> = {},
) {
  const chat = buildChat({ title: 'Seats', turns: buildTurns(['Which plan?', answer]), ...fields });
  const app = await renderApp({ items: [chat], account });
  await userEvent.press(await screen.findByText('Seats'));
  await screen.findByRole('button', { name: 'Copy ChatGPT’s message' });
  return app;
}

test('Copy puts a code block’s exact text on the clipboard', async () => {
  const { services } = await openChat('```python\nprint("a -- b")\n```');

  await userEvent.press(screen.getByRole('button', { name: 'Copy code' }));

  expect(services.device.copyText).toHaveBeenCalledWith('print("a -- b")');
});

test('only an http or https address is a link', async () => {
  await openChat('[web](https://example.com) and [call](tel:123)');

  expect(screen.getByRole('link')).toHaveTextContent('web');
});

test('a remote image is not loaded until it is tapped', async () => {
  await openChat('![Chart](https://example.com/chart.png)');
  expect(screen.queryByLabelText('Chart')).not.toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: /Tap to load from example.com/ }));

  expect(screen.getByLabelText('Chart')).toHaveProp('source', {
    uri: 'https://example.com/chart.png',
  });
});

test('a partial chat is labelled', async () => {
  await openChat('Per seat.', { isPartial: true });

  expect(screen.getByText(/Partial chat/)).toBeOnTheScreen();
});

test('Ask about this is hidden without consent', async () => {
  await openChat('Per seat.', {}, { aiConsent: false });

  expect(screen.queryByRole('button', { name: 'Ask about this' })).not.toBeOnTheScreen();
});

test('Share hands over every turn as Markdown', async () => {
  const { services } = await openChat('**Per seat.**');

  await userEvent.press(screen.getByRole('button', { name: 'Share as Markdown' }));

  expect(services.device.shareText).toHaveBeenCalledWith(
    expect.stringContaining('## You\n\nWhich plan?\n\n## ChatGPT\n\n**Per seat.**'),
  );
});

test('Find counts the messages that hold the text', async () => {
  await openChat('The flat plan.');
  await userEvent.press(screen.getByRole('button', { name: 'Find in chat' }));

  await userEvent.paste(screen.getByRole('searchbox'), 'PLAN');

  expect(await screen.findByText('Message 1 of 2')).toBeOnTheScreen();
});
