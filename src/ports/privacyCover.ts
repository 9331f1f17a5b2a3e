import type { Subscribe } from './subscription';

/**
 * The opaque view that Android's activity adds when it pauses. React Native mounts nothing while
 * paused, so without it the last screen would show for a moment before the lock screen.
 */
export interface PrivacyCover {
  /** Delivers a request id after each resume. A pending request is delivered on subscription. */
  onRemovalRequest: Subscribe<number>;
  /** Removes the cover after the next frame, when `requestId` is still the current one. */
  acknowledgeRequest(requestId: number): void;
}
