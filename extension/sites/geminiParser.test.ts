import { expect, test } from 'vitest';

import { parseGeminiExchanges } from './geminiParser';

function parseExchange({ files = [], answer = 'Done', artifacts = [] }) {
  const candidate = ['rc_1', [answer]];
  candidate[30] = artifacts;
  const prompt = [['Summarise', null, null, null, [[null, null, null, files]]]];
  const turns = parseGeminiExchanges([[['c_1', 'r_1'], null, prompt, [[candidate]]]]);
  return turns.map(({ markdown }) => markdown);
}

test('an uploaded file becomes a placeholder without its address', () => {
  const [prompt] = parseExchange({ files: [[null, 1, 'heron.png', 'https://a.example/?token=1']] });

  expect(prompt).toBe('[Attachment: heron.png]\n\nSummarise');
});

test('a Canvas document follows the answer that wrote it', () => {
  const [, answer] = parseExchange({
    answer: 'Here it is.\nhttp://googleusercontent.com/immersive_entry_chip/0',
    artifacts: [['d1', null, 'Field notes', null, 'Herons nest in **colonies**.']],
  });

  expect(answer).toBe('Here it is.\n\n**Field notes**\n\nHerons nest in **colonies**.');
});

test.each([
  ['http://googleusercontent.com/image_generation_content/0', '[Attachment: generated image]'],
  ['<Image alt="A heron" src="tag_1"/>', '[Attachment: A heron]'],
  ['Yes.<FollowUp label="More?" query="Tell me more"/>', 'Yes.'],
  ['`<Image alt="A heron"/>`', '`<Image alt="A heron"/>`'],
])('the answer %s is stored as %s', (answer, expectedMarkdown) => {
  expect(parseExchange({ answer })[1]).toBe(expectedMarkdown);
});
