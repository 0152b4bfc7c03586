// A browser follows a touch with a click on whatever lies under the finger by then, unless the end of
// the touch is cancelled. One that has scrolled cannot be, and brings no click.

export function swallowClick(touchEnd) {
  if (touchEnd.cancelable) touchEnd.preventDefault();
}
