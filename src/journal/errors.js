// The failures that the app expects. Any other error is a fault in the code.

/** Its message is written for the person using the app. */
export class UserError extends Error {}

/** The phone would not store something, most often for lack of space. */
export class WriteError extends Error {}
