// An error whose message is written for the person using the app.

export class UserError extends Error {}
