import { systemClock } from '../clock';
import type { AriClient } from './ari-client';
import { outageFamily } from './names';
import { digitSpellings, spellNumber } from './number-format';

/**
 * Keeps the table in Asterisk's own database, which outlives a restart. ARI can write there but not list, so each
 * entry carries an edition, and the dialplan ignores those older than the last table that was written whole.
 */
export function createOutageTable(ari: AriClient, numberFormat: string) {
  const store = (key: string, value: string) =>
    ari.post('/asterisk/variable', { variable: `DB(${outageFamily}/${key})`, value });
  let edition = 0;
  let lastWrite = Promise.resolve();

  async function write(outageNumbers: ReadonlyMap<string, string>) {
    edition = Math.max(edition + 1, systemClock.now());
    for (const [companyNumber, outageNumber] of outageNumbers) {
      const entry = [edition, spellNumber(outageNumber, numberFormat), spellNumber(companyNumber, numberFormat)];
      await Promise.all(digitSpellings(companyNumber).map((key) => store(key, entry.join('/'))));
    }
    await store('edition', String(edition));
  }

  return (outageNumbers: ReadonlyMap<string, string>) => {
    const next = () => write(outageNumbers);
    lastWrite = lastWrite.then(next, next);
    return lastWrite;
  };
}
