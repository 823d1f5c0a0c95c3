/** One row or card of a file, as it was written. */
export interface FileEntry {
  row: number;
  name: string;
  company: string;
  numbers: string[];
  /** From a column of its own, without the plus. */
  callingCode?: string;
  /** The row has more cells than the header, so they may have slid under the wrong columns. */
  overflows?: boolean;
}
