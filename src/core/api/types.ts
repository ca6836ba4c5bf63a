import type { components, operations } from './generated/schema';

export type Schemas = components['schemas'];

export type OperationId = keyof operations;

type RequestBody<Operation> = Operation extends {
  requestBody: { content: infer Content };
}
  ? {
      body: Content extends { 'application/json': infer Body }
        ? Body
        : FormData;
    }
  : { body?: never };

/** The `path`, `query` and `body` that an operation takes. */
export type Input<Id extends OperationId> = Pick<
  operations[Id]['parameters'],
  'path' | 'query'
> &
  RequestBody<operations[Id]>;

type SuccessResponse<Responses> = Responses[keyof Responses &
  (200 | 201 | 204)];

export type Output<Id extends OperationId> =
  SuccessResponse<operations[Id]['responses']> extends {
    content: infer Content;
  }
    ? Content[keyof Content]
    : undefined;

export interface Page<Item> {
  readonly items: readonly Item[];
  readonly nextCursor: string | null;
}

export type PagedOperationId = {
  [Id in OperationId]: Output<Id> extends Page<unknown> ? Id : never;
}[OperationId];

export type PageItem<Id extends PagedOperationId> =
  Output<Id> extends Page<infer Item> ? Item : never;
