export interface DraftRequest {
  kennelName: string;
  houseStyle: string;
  runTitle: string;
  /** YYYY-MM-DD at the start. */
  date: string;
  startName: string;
  hareNames: string[];
  notes: string;
}

export interface WriteUpDrafter {
  /** Resolves to plain text, and rejects on any failure. */
  draftWriteUp(request: DraftRequest): Promise<string>;
}
