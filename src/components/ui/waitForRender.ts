/** Lets a pending state appear before synchronous work blocks the JavaScript thread. */
export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
