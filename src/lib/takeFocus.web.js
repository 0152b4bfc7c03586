// In a browser a screen reader follows the keyboard's focus, which must move before anything is typed.

export function takeFocus(element) {
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}
