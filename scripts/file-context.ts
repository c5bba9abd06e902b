import type { FakeServiceDependencies } from '../dev/fakes/fake-service-dependencies';
import { createServiceContext, type ServiceContext } from '../src/services/service-context';
import { openNodeSqliteConnection } from './node-sqlite-connection';

export type FileContext = ServiceContext & FakeServiceDependencies & Disposable;

/** Opens the database at `filePath` as the app does. Disposing of the context closes it. */
export async function openFileContext(
  filePath: string,
  dependencies: FakeServiceDependencies,
): Promise<FileContext> {
  const connection = openNodeSqliteConnection(filePath);
  return createServiceContext({
    ...dependencies,
    openSqliteConnection: () => connection,
    [Symbol.dispose]: connection.close,
  });
}
