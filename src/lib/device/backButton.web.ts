const listeners: (() => void)[] = [];

// The capture phase is needed because text inputs stop key events from bubbling.
window.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape' && !event.isComposing) listeners.at(-1)?.();
  },
  { capture: true },
);

export function addBackListener(listener: () => void): () => void {
  listeners.push(listener);
  return () => void listeners.splice(listeners.indexOf(listener), 1);
}
