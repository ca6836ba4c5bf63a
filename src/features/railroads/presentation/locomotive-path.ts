import type { Railroad } from '../domain/railroad';

export function getLocomotivePath(
  { reportingMark }: Pick<Railroad, 'reportingMark'>,
  number: string
): string {
  return `/locomotive/${reportingMark}/${number}`;
}
