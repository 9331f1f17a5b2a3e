/** Longer than 30 joined SMS parts. */
export const MAX_CLASSIFIED_LENGTH = 5000;
