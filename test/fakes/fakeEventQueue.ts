import type { EventQueue } from '../../src/ports/eventQueue';

/** Fakes of queued native events, such as an SMS, deliver them through `enqueueEvent`. */
export class FakeEventQueue implements EventQueue {
  private isDelivering = false;
  private readonly pendingDeliveries: (() => void)[] = [];

  enqueueEvent(deliverEvent: () => void): void {
    if (this.isDelivering) {
      deliverEvent();
    } else {
      this.pendingDeliveries.push(deliverEvent);
    }
  }

  startDelivery(): void {
    this.isDelivering = true;
    this.pendingDeliveries.splice(0).forEach((deliverEvent) => deliverEvent());
  }

  stopDelivery(): void {
    this.isDelivering = false;
  }
}
