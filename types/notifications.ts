export interface Notifications {
  /** Call before `show`. `channelName` is what Android's settings call these notifications. */
  requestPermission: (channelName: string) => Promise<void>;
  /** Shows a local notification at once. It replaces one with the same `id`. */
  show: (notification: { id: string; title: string; body: string }) => Promise<void>;
  dismiss: (id: string) => Promise<void>;
}
