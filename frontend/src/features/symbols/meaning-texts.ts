import type { Meaning } from '@packhorn/domain/symbols/symbol';

export const MEANING_TEXTS: Record<Meaning, { label: string; effect: string }> = {
  onTrail: { label: 'On trail', effect: 'The lost compass can point back to it.' },
  check: { label: 'Check', effect: 'The pack can call "on on" here and show which way it went.' },
  falseTrail: { label: 'False trail', effect: 'The lost compass never points to it.' },
  stop: { label: 'Stop', effect: 'The map shows how far it is to the next one.' },
  hazard: { label: 'Hazard', effect: 'Phones buzz as they near it. It shows even on a hidden trail.' },
  finish: { label: 'Finish', effect: 'Dropping it offers to stop tracking.' },
  other: { label: 'Other', effect: 'It shows on the map and does nothing more.' },
};
