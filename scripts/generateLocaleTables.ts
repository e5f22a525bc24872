// Generates the timezone and language tables, which Hermes cannot list or name by itself.
// Reads the system's tz database and Node's CLDR data. Run it by hand after either has changed:
// npx tsx scripts/generateLocaleTables.ts
import { readFileSync, writeFileSync } from 'node:fs';

const TZ_DIRECTORY = '/usr/share/zoneinfo';
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** Languages of guided tours that have no two-letter code or no CLDR locale. */
const EXTRA_LANGUAGE_TAGS = ['ase', 'ceb', 'fil', 'fj', 'haw', 'ht', 'la', 'pap', 'sm', 'yue'];

function readRows(fileName: string): string[][] {
  return readFileSync(`${TZ_DIRECTORY}/${fileName}`, 'utf8')
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split(/\s/));
}

function getGenericZoneName(timeZone: string): string {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' });
  return format.formatToParts().find((part) => part.type === 'timeZoneName')?.value ?? '';
}

function listTimezones(): object[] {
  const countryNames = new Intl.DisplayNames('en', { type: 'region' });
  const zones = readRows('zone.tab').map(([countryCode = '', , id = '']) => ({ countryCode, id }));
  const zoneIds = new Set(zones.map((zone) => zone.id));
  const links = readRows('tzdata.zi').filter(([kind, , alias = '']) => kind === 'L' && !zoneIds.has(alias));
  return zones.map(({ countryCode, id }) => ({
    id,
    country: countryNames.of(countryCode),
    name: getGenericZoneName(id),
    aliases: links.filter(([, target]) => target === id).map(([, , alias]) => alias),
  }));
}

function listLanguages(): object[] {
  const englishNames = new Intl.DisplayNames('en', { type: 'language' });
  const twoLetterTags = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  const tags = new Set([...Intl.DateTimeFormat.supportedLocalesOf(twoLetterTags), ...EXTRA_LANGUAGE_TAGS]);
  return [...tags]
    .map((tag) => ({
      tag,
      name: englishNames.of(tag) ?? tag,
      nativeName: new Intl.DisplayNames([tag, 'en'], { type: 'language' }).of(tag),
    }))
    .sort((left, right) => left.name.localeCompare(right.name, 'en'));
}

function writeTable(name: string, rows: object[]): void {
  writeFileSync(`src/constants/${name}.gen.json`, `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
}

writeTable('timezones', listTimezones());
writeTable('languages', listLanguages());
