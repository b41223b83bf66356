/** Removes the browser's focus ring from text inputs, whose frame already shows the focus. */
export function addPreviewStyles() {
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);
}
