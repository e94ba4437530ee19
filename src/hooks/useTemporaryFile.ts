import { useEffect, useRef } from 'react';

import { useServices } from './useServices';

/**
 * Returns `holdFile`, which takes ownership of a temporary file: it is deleted when another
 * replaces it, when `undefined` is passed, or on unmount.
 */
export function useTemporaryFile(): (uri: string | undefined) => void {
  const { fileExchange } = useServices();
  const heldUri = useRef<string>(undefined);
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      if (heldUri.current) fileExchange.deleteFile(heldUri.current);
    };
  }, [fileExchange]);

  return (uri) => {
    if (heldUri.current && heldUri.current !== uri) fileExchange.deleteFile(heldUri.current);
    heldUri.current = uri;
    // A task can finish after its screen has closed.
    if (uri && !isMounted.current) fileExchange.deleteFile(uri);
  };
}
