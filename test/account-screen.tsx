import { useApiQuery } from '@/core/api/use-api-query';
import { usePreviousData } from '@/core/api/use-previous-data';
import { Button } from '@/core/components/button';
import { Text } from '@/core/components/text';
import { useSession } from '@/core/session/session-context';

/** Shows "<accountId> sees <handle>", with buttons that change the session. */
export function AccountScreen() {
  const { accountId, startSession, endSession } = useSession();
  const { data } = useApiQuery(
    'getCurrentUser',
    {},
    { placeholderData: usePreviousData() }
  );
  return (
    <>
      <Text>{`${accountId} sees ${data?.handle ?? 'nothing'}`}</Text>
      <Button
        label="Switch"
        onPress={() => startSession({ token: 'other', userId: 'second' })}
      />
      <Button label="Sign out" onPress={endSession} />
    </>
  );
}
