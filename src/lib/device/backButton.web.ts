const listeners: (() => boolean)[] = [];

// The capture phase is needed because text inputs stop key events from bubbling.
window.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape' && !event.isComposing) [...listeners].reverse().some((listener) => listener());
  },
  { capture: true },
);

export function addBackListener(listener: () => boolean): () => void {
  listeners.push(listener);
  return () => void listeners.splice(listeners.indexOf(listener), 1);
}
