import { strings } from '../strings';
import type { LocomotiveParseError } from './parse-locomotives';

export function formatParseError({
  reason,
  entry,
}: LocomotiveParseError): string {
  return strings.parseErrors[reason](entry);
}
