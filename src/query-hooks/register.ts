import type { GstReturnType } from '../domain/returns/return-types';
import type { RegisterRow, RegisterScope } from '../domain/tasks/register';
import { listRegisterReturnTypes, listRegisterRows } from '../services/register';
import { usePagedServiceQuery, type PagedRows } from './use-paged-service-query';
import { useServiceQuery } from './use-service-query';

export function useRegisterReturnTypes(startYear: number): GstReturnType[] | undefined {
  return useServiceQuery(['register-return-types', startYear], (context) =>
    listRegisterReturnTypes(context, startYear),
  );
}

export function useRegisterRows(scope: RegisterScope): PagedRows<RegisterRow> {
  return usePagedServiceQuery(['register-rows', scope], (context, page) =>
    listRegisterRows(context, scope, page),
  );
}
