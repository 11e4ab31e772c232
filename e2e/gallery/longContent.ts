import type { ApiClient } from '../../common/api/client';
import type { Item } from '../../common/api/types';
import { buildChat, buildNote, buildTurns } from '../../tests/support/records';
import { pushContents, pushContext, pushTabSession } from '../../tests/support/serverRecords';

const LONG_TITLE = 'A comparison of every supplier that answered the tender, '
  .repeat(4)
  .slice(0, 190);
const LONG_URL = `https://procurement.example.com/${'tenders/2026/framework-agreement/'.repeat(8)}`;

const MARKDOWN = [
  '## Results by region',
  'Three points, with `inline_code()` and [a source](https://example.com/report):',
  '1. **North** grew fastest\n   - mostly renewals\n   - some new seats\n2. South was flat',
  '> Treat the fourth quarter as an estimate.',
  '| Region | First quarter | Second quarter | Third quarter | Comment |\n|---|---|---|---|---|\n| North | 1,200 | 1,450 | 1,900 | Renewals came early and carried the half |\n| South | 800 | 790 | 810 | Flat |',
  '```typescript\n// Totals per region\nconst totals = regions.map((region) => region.quarters.reduce((sum, value) => sum + value, 0));\n```',
  '![Revenue chart](https://charts.example.com/revenue.png)',
  LONG_URL,
].join('\n\n');

/** Items with the longest titles and addresses, wide Markdown, and other scripts. */
export async function pushLongContent(api: ApiClient) {
  const context = await pushContext(api, 'Framework agreement for the whole region');
  const { id, createdAt, updatedAt } = buildNote();
  const items: Item[] = [
    {
      id,
      type: 'bookmark',
      createdAt,
      updatedAt,
      deletedAt: null,
      contextId: null,
      title: `Bookmark: ${LONG_TITLE}`,
      url: LONG_URL,
      normUrl: LONG_URL,
      description: LONG_TITLE,
    },
    buildNote({
      title: 'ملاحظات الاجتماع مع المورد',
      body: 'سنؤكد الأسعار الأسبوع المقبل بعد مراجعة العقد.',
    }),
    buildNote({
      title: '年度预算评审纪要 📦✨',
      body: '契約書は金曜日までに送ります。見積もりは来週届きます。👍🏽',
    }),
    buildNote({
      title: `Note: ${LONG_TITLE}`,
      body: `${LONG_URL}\n\n${LONG_TITLE}`,
      contextId: context.id,
    }),
    buildChat({ title: 'Link-only chat', site: 'gemini', fullTextStored: false }),
    buildChat({
      title: `Chat: ${LONG_TITLE}`,
      isPartial: true,
      modelLabel: 'A model with a rather long name',
      contextId: context.id,
      turns: buildTurns([
        'Summarise this:\n\n```sql\nSELECT region, sum(amount) FROM invoices GROUP BY region;\n```',
        MARKDOWN,
      ]),
    }),
  ];
  await pushContents(
    api,
    items.map((item) => ({ kind: 'createItem', item })),
  );
  await pushTabSession(api, [LONG_URL, 'https://例え.example/資料'], {
    title: `Session: ${LONG_TITLE}`,
    note: LONG_TITLE,
    contextId: context.id,
  });
}
