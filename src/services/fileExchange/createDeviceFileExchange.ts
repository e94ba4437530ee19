import type { FileExchange } from './FileExchange';

export function createDeviceFileExchange(): FileExchange {
  return {};
}
