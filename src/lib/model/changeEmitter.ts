export class ChangeEmitter<Change = void> {
  private readonly listeners = new Set<(change: Change) => void>();

  subscribe = (listener: (change: Change) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(change: Change): void {
    [...this.listeners].forEach((listener) => listener(change));
  }
}
