/** The maximum time that a change may take to reach another open device. */
export const REALTIME_TIMEOUT_MS = 5000;
