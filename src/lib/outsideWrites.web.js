// A browser can have the app open twice. Each tab must re-read, or it would overwrite the other.

export function onOutsideWrite(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
