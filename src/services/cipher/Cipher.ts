export type Cipher = object;
