import { desc, eq } from 'drizzle-orm';

import type { Extension } from '../domain/returns/extensions';
import type { Database } from './database';
import { extensions } from './schema';

export function selectExtensions(database: Database): Extension[] {
  return database.select().from(extensions).orderBy(desc(extensions.extendedDueDate)).all();
}

export function upsertExtension(database: Database, { id, ...fields }: Extension): void {
  database
    .insert(extensions)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: extensions.id, set: fields })
    .run();
}

export function deleteExtensionRow(database: Database, extensionId: string): void {
  database.delete(extensions).where(eq(extensions.id, extensionId)).run();
}
