export const ATTEMPT_TRIGGERS = ['appUnlock', 'appLock', 'screenLock'] as const;

/** The screen on which a secret was guessed. */
export type AttemptTrigger = (typeof ATTEMPT_TRIGGERS)[number];
