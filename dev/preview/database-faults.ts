import type { SqlDriver } from '@/services/database/driver';

import { LAUNCH_OPTIONS } from './launch-options';

/** `open` and `write` fail once. `read` fails every query until it is cleared. */
export type DatabaseFault = 'open' | 'read' | 'write';

declare global {
  interface Window {
    /** Set from the browser's console or a test. `?fault=open` sets it at launch. */
    databaseFault?: string | null;
  }
}

window.databaseFault = LAUNCH_OPTIONS.databaseFault;

export function throwIfFaultIsSet(fault: DatabaseFault): void {
  if (window.databaseFault !== fault) return;
  if (fault !== 'read') window.databaseFault = null;
  throw new Error(`window.databaseFault is "${fault}"`);
}

export function injectDatabaseFaults(driver: SqlDriver): SqlDriver {
  return {
    ...driver,
    async run(sql, parameters) {
      throwIfFaultIsSet('write');
      return driver.run(sql, parameters);
    },
    async getAll(sql, parameters) {
      throwIfFaultIsSet('read');
      return driver.getAll(sql, parameters);
    },
  };
}
