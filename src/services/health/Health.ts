export type Health = object;
