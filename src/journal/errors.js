// The failures that the app expects. Any other error is a fault in the code.

/** Its message is written for the person using the app. */
export class UserError extends Error {}

export class NewerVersionError extends UserError {
  constructor() {
    super('This journal is from a newer version of the app. Update the app to open it.');
  }
}

/** A key or the spare copy gave no text. It may yet, so nothing can be written meanwhile. */
export class NotLoadedError extends UserError {
  constructor(options) {
    super(
      'Part of your journal did not load. Close the app fully, then reopen it. If that never helps, export the raw text, delete all data, and restore from that file.',
      options,
    );
  }
}

/** The phone would not store something, most often for lack of space. */
export class WriteError extends Error {}

/** Runs a call that stores something, and turns its failure into a WriteError. */
export async function writing(write) {
  try {
    return await write();
  } catch (cause) {
    throw new WriteError('The phone refused a write', { cause });
  }
}
