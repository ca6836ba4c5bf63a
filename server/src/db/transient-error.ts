import pg from 'pg';

/**
 * The SQLSTATE classes for a connection exception, a deadlock, insufficient
 * resources, and a shutdown or statement timeout.
 */
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;
const NETWORK_ERROR_CODE =
  /^E(CONN|HOST|NET|PIPE$|TIMEDOUT$|NOTFOUND$|AI_AGAIN$)/;
/** The driver's own connection errors have neither a class nor a code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/** Whether `error`, or its cause, is an outage that a later retry can pass. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE.test(error.code ?? '');
  }
  if (error.cause) return isTransientDatabaseError(error.cause);
  return (
    DRIVER_MESSAGE.test(error.message) ||
    ('code' in error && NETWORK_ERROR_CODE.test(String(error.code)))
  );
}
