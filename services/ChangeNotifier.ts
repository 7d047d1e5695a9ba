/** Base class of services whose state the stores mirror. */
export class ChangeNotifier {
  private readonly listeners = new Set<() => void>();

  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
