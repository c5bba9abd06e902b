import { selectExtensions } from '../../database/extension-queries';
import type { Extension } from '../../domain/returns/extensions';
import type { ServiceContext } from '../service-context';

/** Ordered by extended due date, latest first. */
export function listExtensions({ database }: ServiceContext): Extension[] {
  return selectExtensions(database);
}

export function findExtension(context: ServiceContext, extensionId: string): Extension | null {
  return listExtensions(context).find(({ id }) => id === extensionId) ?? null;
}
