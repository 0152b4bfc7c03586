// Leaves a trace of an unexpected error in development. A release reports to nobody.

export function reportError(error) {
  // eslint-disable-next-line no-console
  if (__DEV__) console.error(error);
}
