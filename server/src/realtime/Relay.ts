import { createAdapter } from '@socket.io/postgres-adapter';
import { EventEmitter } from 'node:events';
import pg from 'pg';

import type { ServerParts } from '../parts';

const CHANNEL_PREFIX = 'socket.io';

// NOTIFY refuses 8,000 bytes, which the adapter's own threshold lets through.
const MOST_NOTIFY_BYTES = 7_900;

/**
 * Carries socket events between instances through PostgreSQL. The adapter never says when it has
 * stopped hearing, and leaks a pooled connection each time, so it listens on one that is kept here.
 */
export class Relay extends EventEmitter<{ hearing: []; deaf: []; error: [Error] }> {
  private readonly parts: ServerParts;
  private listener: pg.Client | undefined;
  private closed = false;
  isHearing = false;

  constructor(parts: ServerParts) {
    super();
    this.parts = parts;
    this.on('error', (fault) => parts.log.warn({ fault }, 'socket relay fault'));
  }

  createAdapter(): ReturnType<typeof createAdapter> {
    const pool = this.parts.db.$client;
    const connections = { query: pool.query.bind(pool), connect: () => this.listen() };
    return createAdapter(connections as pg.Pool, {
      channelPrefix: CHANNEL_PREFIX,
      payloadThreshold: MOST_NOTIFY_BYTES,
      errorHandler: (fault) => this.emit('error', fault),
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.listener?.end();
  }

  private async listen(): Promise<pg.PoolClient> {
    // The adapter tries again after every failure, even once it is closed.
    if (this.closed) return new Promise(() => {});

    const listener = new pg.Client({
      connectionString: this.parts.settings.DATABASE_URL,
      application_name: 'sunpatch-relay',
      connectionTimeoutMillis: 5_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    this.listener = listener;
    listener.on('error', (fault) => this.emit('error', fault));
    try {
      await listener.connect();
      await listener.query(`listen "${CHANNEL_PREFIX}#/"`);
    } catch (fault) {
      this.emit('error', fault as Error);
      void listener.end();
      throw fault;
    }
    listener.once('end', () => {
      this.isHearing = false;
      this.emit('deaf');
    });
    this.isHearing = true;
    this.emit('hearing');
    return Object.assign(listener, { release() {} });
  }
}
