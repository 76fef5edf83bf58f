export function moveFocus(element) {
  element.focus();
}
