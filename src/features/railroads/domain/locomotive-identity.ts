interface LocomotiveIdentity {
  readonly railroadId: number | null;
  readonly number: string;
}

/** A road number is unique only within its railroad. */
export function getLocomotiveKey({
  railroadId,
  number,
}: LocomotiveIdentity): string {
  return `${railroadId} ${number}`;
}

export function isSameLocomotive(
  first: LocomotiveIdentity,
  second: LocomotiveIdentity
): boolean {
  return getLocomotiveKey(first) === getLocomotiveKey(second);
}
