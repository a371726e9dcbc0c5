export function watchTyping(listener: () => void): () => void {
  function onKeyDown({ key, ctrlKey, metaKey }: KeyboardEvent): void {
    // Space, Tab, Enter and shortcuts still work the control that has the focus.
    if (key.trim().length === 1 && !ctrlKey && !metaKey) listener();
  }
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}
