import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/error-message';
import type { ApiList } from '../../api/use-api-list';
import { strings } from '../../i18n/strings';
import { Banner } from '../banner';
import { Column } from '../layout';
import { Spinner } from '../spinner';

/** After a failed page, only the footer's retry button requests it again. */
export function handleEndReached(list: ApiList<unknown>): void {
  if (list.hasNextPage && !list.isFetchNextPageError) {
    void list.fetchNextPage({ cancelRefetch: false });
  }
}

export function ListFooter({
  list,
}: {
  readonly list: ApiList<unknown>;
}): ReactNode {
  return (
    <Column paddingY="md">
      {list.isFetchingNextPage && <Spinner />}
      {list.isFetchNextPageError && !list.isFetching && (
        <Banner
          message={getErrorMessage(list.error)}
          action={{
            label: strings.retry,
            onPress: () => void list.fetchNextPage(),
          }}
        />
      )}
    </Column>
  );
}
