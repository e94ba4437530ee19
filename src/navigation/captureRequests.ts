// Route parameters must be serializable, so the camera screen gets an ID instead of a callback.
const resolversByRequestId = new Map<string, (imageUri: string | undefined) => void>();

/** Resolves to the captured image's URI, or to `undefined` when the camera closes without one. */
export function waitForCapture(requestId: string): Promise<string | undefined> {
  return new Promise((resolve) => resolversByRequestId.set(requestId, resolve));
}

/** Only the first call for `requestId` has an effect. */
export function resolveCapture(requestId: string, imageUri?: string): void {
  resolversByRequestId.get(requestId)?.(imageUri);
  resolversByRequestId.delete(requestId);
}
