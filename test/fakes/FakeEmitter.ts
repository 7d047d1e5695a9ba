/** Delivers the events of each festival's room in memory, in place of Socket.IO. */
export class FakeEmitter {
  subscribers = new Set();

  connect(options, isAuthorized) {
    const connected = options.getAccessToken().then((token) => {
      if (!isAuthorized(token)) return;
      this.subscribers.add(options);
      options.onConnectionChange();
    });
    return { resume() {}, close: () => void connected.then(() => this.subscribers.delete(options)) };
  }

  emit(festivalId, event) {
    for (const subscriber of this.subscribers) {
      if (subscriber.festivalId === festivalId) subscriber.onEvent(JSON.parse(JSON.stringify(event)));
    }
  }
}
