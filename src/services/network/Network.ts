export interface Network {
  /** Never rejects. An unknown state counts as online, so that the request itself decides. */
  isOnline(): Promise<boolean>;
}
