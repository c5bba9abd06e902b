/* eslint-disable @typescript-eslint/no-require-imports --
 * Metro evaluates a module at its first `require`, so these libraries cost nothing at start-up.
 * Jest cannot run `import()` without an experimental Node flag.
 */
import type * as Fflate from 'fflate';
import type * as Papa from 'papaparse';
import type * as XlsxReader from 'read-excel-file/universal';
import type * as XlsxWriter from 'write-excel-file/universal-single-thread';

export function loadCsvParser(): typeof Papa {
  return require('papaparse');
}

export function loadZipLibrary(): typeof Fflate {
  return require('fflate');
}

export function loadXlsxReader(): typeof XlsxReader.default {
  return require('read-excel-file/universal').default;
}

export function loadXlsxWriter(): typeof XlsxWriter.default {
  return require('write-excel-file/universal-single-thread').default;
}
