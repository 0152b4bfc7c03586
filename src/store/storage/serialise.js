// Turns the settings or a list into the text of its key, or throws if it fails the checks.
import { faultIn } from '../../journal/records/checks';
import { recordTypeAt } from '../../journal/records/storageKeys';

function check(key, records) {
  const type = recordTypeAt(key);
  for (const record of records) {
    const fault = faultIn(record, type);
    if (fault) throw new Error(`Refused to write "${key}". ${fault}`);
  }
}

function settingsText(settings) {
  check('settings', [settings]);
  if (Object.keys(settings).length > recordTypeAt('settings').fields.length) {
    throw new Error('Refused to write a setting that has no check.');
  }
  return JSON.stringify(settings);
}

/** How the text of a list ends, from one of its later records on. */
const endingFrom = (start, list) =>
  start < list.length ? `,${JSON.stringify(list.slice(start)).slice(1)}` : ']';

/**
 * `before` is the key's last `{ list, text }`. The records at the start that have not changed are
 * neither checked nor serialised again, so a tap or an Undo pays for one drink and not for 5,000.
 */
function listText(key, list, before = { list: [] }) {
  let same = 0;
  while (same < list.length && list[same] === before.list[same]) same += 1;
  check(key, list.slice(same));

  const ending = same > 0 && before.text && endingFrom(same, before.list);
  return ending && before.text.endsWith(ending)
    ? before.text.slice(0, -ending.length) + endingFrom(same, list)
    : JSON.stringify(list);
}

/** `null` for a journal that has no settings. */
export const textOf = (key, value, before) =>
  key === 'settings' ? value && settingsText(value) : listText(key, value, before);
