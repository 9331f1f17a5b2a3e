/** Native code holds discrete events, such as an SMS, until the store is ready for them. */
export interface EventQueue {
  /** Delivers each queued event once, in order, and later events as they occur. */
  startDelivery(): void;
}
