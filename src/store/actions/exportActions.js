// The journal on its way out of the app. Each export waits for the taps that are still being written.
import { csvText } from '../../journal/backup/csv';
import { exportText, rawText } from '../../journal/backup/exportFile';
import { wallDay, wallTime } from '../../journal/time/timestamps';

export function createExportActions({ clock, files, persistence, queue, toasts }) {
  const exportWith = (deliver, { title = 'drink-journal', type = 'json', makeText }) =>
    toasts.attempt(async () => {
      const text = await queue.run(makeText);
      const now = clock.now();
      const name = `${title}-${wallDay(now)}-${wallTime(now).replace(':', '')}.${type}`;
      await deliver({ name, type, text });
    }, "Couldn't export your journal.");

  async function saveToFolder(file) {
    if (await files.saveToFolder(file)) toasts.inform(`Saved as ${file.name}`);
  }

  const whole = { makeText: async () => exportText(persistence.saved(), clock.now()) };
  const csv = { type: 'csv', makeText: async () => csvText(persistence.saved()) };
  const raw = {
    title: 'drink-journal-raw',
    makeText: async () => rawText(await persistence.inspect()),
  };

  return {
    exportJournal: () => exportWith(files.share, whole),
    exportToFolder: () => exportWith(saveToFolder, whole),
    exportCsv: () => exportWith(files.share, csv),
    exportRawText: () => exportWith(files.share, raw),
  };
}
