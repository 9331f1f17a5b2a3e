import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/time';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns, for example, "0:42" or "1:02:03". */
export function formatTimer(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const seconds = padNumber(Math.floor((durationMs % MINUTE_MS) / SECOND_MS));
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
