import { selectRecordCounts } from '../../database/count-queries';
import type { RecordCounts } from '../../domain/backup/backup';
import type { ServiceContext } from '../service-context';

export function countRecords({ database }: ServiceContext): RecordCounts {
  return selectRecordCounts(database);
}
