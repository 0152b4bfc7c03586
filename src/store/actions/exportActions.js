// The journal on its way out of the app. Each export waits for the taps that are still being written.
import { exportText, rawText } from '../../journal/backup/exportFile';
import { planRecovery } from '../../journal/backup/recoveryPlan';
import { csvText } from '../../journal/spreadsheet/csv';
import { wallDay, wallTime } from '../../journal/time/timestamps';

export function createExportActions({ get, clock, files, persistence, spareCopy, queue, toasts }) {
  const exportWith = (deliver, makeText, { title = 'drink-journal', type = 'json' } = {}) =>
    toasts.runOrShowError(async () => {
      const text = await queue.run(makeText);
      const now = clock.now();
      const name = `${title}-${wallDay(now)}-${wallTime(now).replace(':', '')}.${type}`;
      await deliver({ name, type, text });
      if (get().journal?.unloadedKeys.length > 0) {
        toasts.inform('Part of your journal did not load, so that export may be incomplete.');
      }
    }, "Couldn't export your journal.");

  async function saveToFolder(file) {
    if (await files.saveToFolder(file)) toasts.inform(`Saved as ${file.name}`);
  }

  const whole = async () => exportText(persistence.saved(), clock.now());

  async function raw() {
    const damage = await persistence.inspect();
    const spare = get().readFailure.canRecover && (await spareCopy.read());
    return rawText(damage, spare && planRecovery(damage, spare).fromSpare);
  }

  return {
    exportJournal: () => exportWith(files.share, whole),
    exportToFolder: () => exportWith(saveToFolder, whole),
    exportCsv: (format) =>
      exportWith(files.share, async () => csvText(persistence.saved(), format), { type: 'csv' }),
    exportRawText: () => exportWith(files.share, raw, { title: 'drink-journal-raw' }),
  };
}
