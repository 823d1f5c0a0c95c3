/** One row or card of a file, as it was written. */
export interface FileEntry {
  row: number;
  name: string;
  company: string;
  numbers: string[];
}
