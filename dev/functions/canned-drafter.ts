import type { WriteUpDrafter } from '@packhorn/backend/write-ups/drafter';

/** Notes that contain this make the drafter reject. */
export const DRAFT_FAILURE_TRIGGER = '[fail]';

export const cannedDrafter: WriteUpDrafter = {
  async draftWriteUp({ kennelName, houseStyle, runTitle, date, hareNames, notes }) {
    if (notes.includes(DRAFT_FAILURE_TRIGGER)) throw new Error(`notes contain "${DRAFT_FAILURE_TRIGGER}".`);
    return [
      '[Canned draft for development. No AI wrote this.]',
      `${kennelName} ran ${runTitle} on ${date}. Hares: ${hareNames.join(', ') || 'none'}.`,
      notes,
      `House style: ${houseStyle || 'none'}`,
    ].join('\n\n');
  },
};
