import type { InvalidateOptions, Query, QueryKey } from '@tanstack/react-query';

import type * as operations from './generated/sdk.gen';
import { queryClient } from './queryClient';

export type OperationId = keyof typeof operations;

/** The first element of a generated query key. */
interface OperationKey {
  _id?: OperationId;
  _infinite?: boolean;
  query?: { framieId?: string };
}

export function getOperationKey(query: Query): OperationKey {
  return (query.queryKey[0] as OperationKey | undefined) ?? {};
}

export function getOperationId(query: Query): OperationId | undefined {
  return getOperationKey(query)._id;
}

/** Matches every query of the operation, whatever its parameters. */
export function createOperationQueryKey(operationId: OperationId): QueryKey {
  return [{ _id: operationId }];
}

export async function invalidateOperations(
  operationIds: OperationId[],
  options?: InvalidateOptions,
): Promise<void> {
  await Promise.all(
    operationIds.map((operationId) =>
      queryClient.invalidateQueries({ queryKey: createOperationQueryKey(operationId) }, options),
    ),
  );
}

/** Caches a mutation's response, after cancelling any read that would restore the old values. */
export async function replaceQueryData(queryKey: QueryKey, data: unknown): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}
