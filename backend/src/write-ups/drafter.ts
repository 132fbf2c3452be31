export interface WriteUpDrafter {
  draftWriteUp(request: { notes: string; houseStyle: string }): Promise<string>; // SLOT
}
