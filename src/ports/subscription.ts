/** Ends a subscription. Calling it again has no effect. */
export type Unsubscribe = () => void;

export type Subscribe<Payload> = (handler: (payload: Payload) => void) => Unsubscribe;
