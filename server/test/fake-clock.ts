import { add, type Duration } from 'date-fns';

export const TEST_START_TIME = new Date('2027-01-10T18:00:00.000Z');

export function createFakeClock() {
  let currentTime = TEST_START_TIME;
  return {
    now: () => currentTime,
    set(time: Date | string) {
      currentTime = new Date(time);
    },
    advance(duration: Duration) {
      currentTime = add(currentTime, duration);
    },
  };
}
