import { Platform } from 'react-native';
import type { SqlDriver, SqlValue } from '../../../src/services/ports/database';
import { createDatabaseFileStandIn } from '../../standIns/databaseFile';
import { installNativeModule } from './nativeModules';

export const nativeDatabaseFile = createDatabaseFileStandIn();

/** SQLiteModule.swift binds every number as a double, and text only up to its first NUL. */
function executeWithIosBinding(driver: SqlDriver, sql: string, parameters: SqlValue[]) {
  let parameterIndex = 0;
  return driver.execute(
    sql.replace(/\?/g, () =>
      typeof parameters[parameterIndex++] === 'number' ? '(? + 0.0)' : '?',
    ),
    parameters.map((value) => (typeof value === 'string' ? value.split('\0')[0] : value)),
  );
}

class NativeDatabase {
  driver: SqlDriver;

  async initAsync() {
    this.driver = await nativeDatabaseFile.open();
  }

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.sql = sql;
  }

  closeAsync() {
    return this.driver.close();
  }
}

class NativeStatement {
  sql = '';
  remainingRows: SqlValue[][] = [];
  stepError: unknown = null;

  async runAsync({ driver }: NativeDatabase, parametersByIndex: Record<number, SqlValue>) {
    const parameters = Object.values(parametersByIndex);
    try {
      const [firstRowValues = [], ...remainingRows] =
        Platform.OS === 'ios'
          ? await executeWithIosBinding(driver, this.sql, parameters)
          : await driver.execute(this.sql, parameters);
      this.remainingRows = remainingRows;
      return { firstRowValues };
    } catch (error) {
      this.stepError = error;
      throw error;
    }
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return [];
  }

  /** `sqlite3_finalize` returns the error of a failed step, and both platforms throw it. */
  async finalizeAsync() {
    if (!this.stepError) return;
    throw new Error(
      `Call to function 'finalizeAsync' has been rejected.\n→ Caused by: ${this.stepError}`,
    );
  }
}

installNativeModule('ExpoSQLite', {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/SQLite',
  ensureDatabasePathExistsAsync: jest.fn(),
  deleteDatabaseAsync: nativeDatabaseFile.delete,
});
