export interface IdGenerator {
  /** Returns a new UUID. */
  createId(): string;
}
