import type { Session } from '../lib/session/types';
import type { KeyValueStore } from '../services/keyValueStore';
import { Observable } from './Observable';
import { getReadFailureReason, type ReadFailureReason } from './RecordError';
import { createSessionRepository, type SingletonRepository } from './SingletonRepository';
import type { WriteQueue } from './WriteQueue';

export type SessionUpdate = (session: Session | null) => Session | null;

export class SessionStore {
  readonly session = new Observable<Session | null>(null);
  /** Why the stored session was not restored. Null once another session starts. */
  readonly readFailure = new Observable<ReadFailureReason | null>(null);

  private readonly queue: WriteQueue;
  private readonly repository: SingletonRepository<Session>;

  constructor(store: KeyValueStore, queue: WriteQueue) {
    this.queue = queue;
    this.repository = createSessionRepository(store);
  }

  async loadSession(keys: readonly string[]): Promise<void> {
    try {
      const storedSession = await this.repository.readData(keys);
      // A session that started during the read is the newer one.
      this.session.setValue(this.session.getValue() ?? storedSession);
      this.readFailure.setValue(null);
    } catch (error) {
      this.readFailure.setValue(getReadFailureReason(error));
    }
  }

  readonly updateSession = (update: SessionUpdate): void => {
    const session = update(this.session.getValue());
    if (session !== this.session.getValue()) {
      this.saveSession(session);
    }
  };

  /** Continues without the unreadable session, which stays in storage. */
  readonly dismissReadFailure = (): void => this.saveSession(this.session.getValue());

  private saveSession(session: Session | null): void {
    this.session.setValue(session);
    this.readFailure.setValue(null);
    this.queue.scheduleWrite(this.repository.name, () => this.repository.writeData(session));
  }
}
