/** Parses the localised date of a record in Takeout's HTML, such as "9. Nov. 2026, 21:15:42 MEZ". */

const LOCALES = 'en de fr es pt it nl sv da nb pl cs hu ro tr ru uk el id hi ar he fi'.split(' ');

/** Minutes east of UTC. A name that several zones share, such as IST or CST, is left out. */
const ZONE_OFFSETS: Record<string, number> = {
  UTC: 0,
  GMT: 0,
  WET: 0,
  WEST: 60,
  BST: 60,
  CET: 60,
  MEZ: 60,
  CEST: 120,
  MESZ: 120,
  EET: 120,
  EEST: 180,
  MSK: 180,
  WIB: 420,
  HKT: 480,
  SGT: 480,
  JST: 540,
  KST: 540,
  AEST: 600,
  AEDT: 660,
  NZST: 720,
  NZDT: 780,
  BRT: -180,
  HST: -600,
  EDT: -240,
  EST: -300,
  CDT: -300,
  MDT: -360,
  MST: -420,
  PDT: -420,
  PST: -480,
};

const CLOCK_TIME = /(?<![\d.])(\d{1,2})[:.](\d\d)[:.](\d\d)(?![\d.])/;
const YEAR = /(?<!\d)20\d\d(?!\d)/;
const AFTERNOON = /\bp\.?\s?m\b|오후|下午|午後/i;
const MORNING = /\ba\.?\s?m\b|오전|上午|午前/i;

function findWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}]{3,}/gu) ?? [];
}

function createMonthIndex(): Map<string, number> {
  const monthsByName = new Map([
    ['sep', 8],
    ['sept', 8],
  ]);
  for (const locale of LOCALES) {
    for (const style of ['short', 'long'] as const) {
      const format = new Intl.DateTimeFormat(locale, { day: 'numeric', month: style });
      for (let month = 0; month < 12; month += 1) {
        const name = findWords(format.format(new Date(2026, month, 15)))[0];
        if (name && !monthsByName.has(name)) monthsByName.set(name, month);
      }
    }
  }
  return monthsByName;
}

const MONTHS_BY_NAME = createMonthIndex();

/** Returns the zero-based month and the day. Takeout writes a numeric month first only after the year. */
function parseMonthAndDay(dateText: string): [number, number] {
  const [first = NaN, second = NaN] = (dateText.replace(YEAR, ' ').match(/\d+/g) ?? []).map(Number);
  const namedMonth = findWords(dateText)
    .map((word) => MONTHS_BY_NAME.get(word))
    .find((month) => month !== undefined);
  if (namedMonth !== undefined) return [namedMonth, first];
  return /^\D*\d{4}/.test(dateText) ? [first - 1, second] : [second - 1, first];
}

function parseZoneOffset(text: string): number | undefined {
  const match = /(?:GMT|UTC)([+−-])(\d\d?)(?::(\d\d))?/.exec(text);
  if (match) return (match[1] === '+' ? 1 : -1) * (Number(match[2]) * 60 + Number(match[3] ?? 0));
  return ZONE_OFFSETS[/\b[A-Z]{3,4}\b/.exec(text)?.[0] ?? ''];
}

export function isTakeoutDate(text: string): boolean {
  return text.length < 80 && YEAR.test(text) && CLOCK_TIME.test(text);
}

/** An unknown zone name is taken as the local zone, since Takeout writes the user's own. */
export function parseTakeoutDate(text: string): string | null {
  const clock = CLOCK_TIME.exec(text);
  if (!clock) return null;
  const [clockHour = 0, minute = 0, second = 0] = clock.slice(1).map(Number);
  let hour = clockHour;
  if (AFTERNOON.test(text)) hour = (clockHour % 12) + 12;
  if (MORNING.test(text)) hour = clockHour % 12;

  const year = Number(YEAR.exec(text)?.[0]);
  const [month, day] = parseMonthAndDay(
    text.replace(CLOCK_TIME, ' ').replace(/(?:GMT|UTC)\S*/, ' '),
  );
  if (!(year > 0 && month >= 0 && month < 12 && day >= 1 && day <= 31)) return null;

  const offset = parseZoneOffset(text);
  const date =
    offset === undefined
      ? new Date(year, month, day, hour, minute, second)
      : new Date(Date.UTC(year, month, day, hour, minute - offset, second));
  return date.toISOString();
}
