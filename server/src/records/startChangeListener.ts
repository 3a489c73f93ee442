import { EventEmitter } from "node:events";

import { Client } from "pg";
import type { Logger } from "pino";

import type { Database } from "../database/connectDatabase";
import { SITE_CHANGES_CHANNEL } from "../sites/incrementSiteVersion";

const RECONNECT_DELAY_MS = 1000;

export interface ChangeListener {
  /** Calls `onChange` whenever the site may have changed. Returns the unsubscribe function. */
  subscribeToSite(siteId: string, onChange: () => void): () => void;
  isClosed(): boolean;
  /** Ends every long poll. Call it before waiting for the HTTP server to close. */
  close(): Promise<void>;
}

/** Listens for commits of all server processes, on one connection outside the pool. */
export function startChangeListener(
  database: Database,
  logger: Logger,
): ChangeListener {
  const subscribers = new EventEmitter().setMaxListeners(0);
  let client: Client | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function notifyAllSites(): void {
    for (const siteId of subscribers.eventNames()) subscribers.emit(siteId);
  }

  function logFailure(error: Error): void {
    if (isClosed) return;
    logger.warn({ reason: error.message }, "change listener lost PostgreSQL");
  }

  async function listenForChanges(listener: Client): Promise<void> {
    await listener.connect();
    await listener.query(`listen ${SITE_CHANGES_CHANNEL}`);
    // Notifications that were sent while disconnected are not delivered.
    notifyAllSites();
  }

  function connectListener(): void {
    const listener = new Client(database.$client.options);
    client = listener;
    listener.on("notification", ({ payload = "" }) =>
      subscribers.emit(payload),
    );
    listener.on("error", logFailure);
    listener.once("end", () => {
      if (!isClosed)
        reconnectTimer = setTimeout(connectListener, RECONNECT_DELAY_MS);
    });
    listenForChanges(listener).catch((error: Error) => {
      logFailure(error);
      return listener.end();
    });
  }

  connectListener();
  return {
    subscribeToSite(siteId, onChange) {
      const eventName = siteId.toLowerCase();
      subscribers.on(eventName, onChange);
      return () => subscribers.off(eventName, onChange);
    },
    isClosed: () => isClosed,
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      notifyAllSites();
      await client?.end();
    },
  };
}
