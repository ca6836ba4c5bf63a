import type { ApiClient } from '@/core/api/api-client';
import { ApiError, type ErrorCode } from '@/core/api/api-error';
import type { Input, OperationId, Output, Page } from '@/core/api/types';

export type ApiHandlers = {
  [Id in OperationId]?: (input: Input<Id>) => Output<Id> | Promise<Output<Id>>;
};

export function throwApiError(status: number | null, code: ErrorCode): never {
  throw new ApiError(code, status);
}

/** A response that never arrives, for a loading state. */
export function neverRespond(): Promise<never> {
  return new Promise(() => {});
}

export function createPage<Item>(
  items: Item[],
  nextCursor: string | null = null
): Page<Item> & { items: Item[] } {
  return { items, nextCursor };
}

export interface FakeApi extends ApiClient {
  /** A test may replace a handler at any time. */
  readonly handlers: ApiHandlers;
  readonly getInputs: <Id extends OperationId>(operationId: Id) => Input<Id>[];
}

type InputLog<Ids extends OperationId> = { [Id in Ids]?: Input<Id>[] };

/** An operation without a handler never responds. */
export function createFakeApi(handlers: ApiHandlers): FakeApi {
  const inputs: InputLog<OperationId> = {};
  function getInputs<Id extends OperationId>(operationId: Id): Input<Id>[] {
    const log: InputLog<Id> = inputs;
    return (log[operationId] ??= []);
  }
  return {
    handlers,
    getInputs,
    async call(operationId, input) {
      getInputs(operationId).push(input);
      const handler: ApiHandlers[typeof operationId] = handlers[operationId];
      return handler ? handler(input) : neverRespond();
    },
  };
}
