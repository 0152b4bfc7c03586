// The journal on its way out of the app. Each export waits for the taps that are still being written.
import { exportOf } from '../../journal/backup/exportFile';
import { planRecovery } from '../../journal/backup/recoveryPlan';
import { rawTextLacks } from '../../journal/backup/summaries';
import { csvText } from '../../journal/spreadsheet/csv';
import { wallDay, wallTime } from '../../journal/time/timestamps';

export function createExportActions({ clock, files, persistence, spareCopy, queue, toasts }) {
  const exporting = (work) => toasts.runOrShowError(work, "Couldn't export your journal.");

  function fileOf(text, { title = 'drink-journal', type = 'json' } = {}) {
    const now = clock.now();
    const name = `${title}-${wallDay(now)}-${wallTime(now).replace(':', '')}.${type}`;
    return { name, type, text };
  }

  const wholeJournal = async () =>
    fileOf(JSON.stringify(exportOf(persistence.saved(), { exportedAt: clock.now() })));

  /** The export stands whether or not its date can be saved. */
  function noteExport() {
    const withDate = (journal) => ({
      ...journal,
      settings: { ...journal.settings, lastExportedAt: clock.now() },
    });
    return Promise.allSettled([queue.run(() => persistence.save(withDate))]);
  }

  /** The keys' text as it stands, with an export of whatever only the spare copy still holds. */
  async function rawContent() {
    const { raw, unreadable } = await persistence.readWhatLoads();
    try {
      const spare = await spareCopy.read();
      return {
        raw,
        unreadable,
        ...(spare && { spare: exportOf(planRecovery(raw, spare).fromSpare) }),
      };
    } catch {
      return { raw, unreadable: [...unreadable, 'spare'] };
    }
  }

  return {
    exportJournal: () =>
      exporting(async () => {
        await files.share(await queue.run(wholeJournal));
        await noteExport();
      }),

    exportToFolder: () =>
      exporting(async () => {
        const file = await queue.run(wholeJournal);
        if (!(await files.saveToFolder(file))) return;
        toasts.inform(`Saved as ${file.name}`);
        await noteExport();
      }),

    exportCsv: (format) =>
      exporting(async () => {
        const text = await queue.run(async () => csvText(persistence.saved(), format));
        await files.share(fileOf(text, { type: 'csv' }));
      }),

    exportRawText: () =>
      exporting(async () => {
        const content = await queue.run(rawContent);
        await files.share(fileOf(JSON.stringify(content), { title: 'drink-journal-raw' }));
        if (content.unreadable.length > 0) toasts.inform(rawTextLacks(content.unreadable));
      }),
  };
}
