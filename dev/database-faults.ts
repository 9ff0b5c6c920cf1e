import type { DatabaseConnection } from '@/lib/database/connection';

export const DATABASE_FAULTS = ['none', 'open', 'read', 'write', 'slow read'] as const;

const SLOW_READ_MS = 5000;

/** Makes the database fail or stall on demand, to reach the error and loading states. */
export class DatabaseFaults {
  readonly state: { fault: (typeof DATABASE_FAULTS)[number] } = { fault: 'none' };

  wrapConnection(connection: DatabaseConnection): DatabaseConnection {
    if (this.state.fault === 'open') throw new Error('unable to open database file');
    return {
      execute: (statements) => connection.execute(statements),
      query: async (statement, parameters) => {
        const { fault } = this.state;
        const isRead = statement.startsWith('select');
        if (fault === 'read' && isRead) throw new Error('disk I/O error');
        if (fault === 'write' && !isRead) throw new Error('database or disk is full');
        if (fault === 'slow read' && isRead) {
          await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
        }
        return connection.query(statement, parameters);
      },
    };
  }
}
