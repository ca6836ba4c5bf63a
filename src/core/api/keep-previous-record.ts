/**
 * A `placeholderData` that keeps record `id` while a sign-in changes the query
 * key, so that a control stays mounted and can resume the guest's action.
 */
export function keepPreviousRecord(
  id: string
): <Data extends { readonly id: string }>(
  previousData: Data | undefined
) => Data | undefined {
  return (previousData) => (previousData?.id === id ? previousData : undefined);
}
