/** What went wrong and what to do next, as an error banner shows it. */
export interface Problem {
  title: string;
  message: string;
}
