import type { LibraryName } from './library-paths';
import type { ChalkColor, Meaning, SymbolDesign } from './symbol';

type LibraryEntry = [label: string, meaning: Meaning, color: ChalkColor, explanation: string];

const LIBRARY: Record<LibraryName, LibraryEntry> = {
  check: ['Check', 'check', 'white', 'The trail breaks here. Fan out and find it again.'],
  openCheck: ['Open check', 'check', 'white', 'The trail could go any way from here, even back.'],
  whichWay: ['Which way', 'check', 'violet', 'One of these two ways is right.'],
  falseTrail: ['False trail', 'falseTrail', 'red', 'Wrong way. Go back to the last check.'],
  checkBack: ['Check back', 'falseTrail', 'orange', 'The trail turned off somewhere behind you.'],
  deadEnd: ['Dead end', 'falseTrail', 'red', 'Nothing past these bars. Turn round.'],
  noEntry: ['Keep out', 'falseTrail', 'red', "Private land. The trail doesn't go this way."],
  onOn: ['On on', 'onTrail', 'green', "You're on trail. Call it out."],
  arrow: ['Pack arrow', 'onTrail', 'white', 'The pack went this way.'],
  trueTrail: ['True trail', 'onTrail', 'green', "The hare's own arrow. It never lies."],
  split: ['Long and short', 'onTrail', 'blue', 'The trail splits. Both ways meet up again.'],
  shortcut: ['Shortcut', 'onTrail', 'pink', 'A quicker way to catch the pack.'],
  walkers: ['Walkers', 'onTrail', 'blue', "The walkers' trail goes this way."],
  fishHook: ['Fish hook', 'other', 'pink', 'Front runners turn round and run to the back of the pack.'],
  regroup: ['Regroup', 'other', 'blue', 'Wait here until everyone has caught up.'],
  drinkStop: ['Drink stop', 'stop', 'yellow', 'Drinks are near. Stay for one.'],
  waterStop: ['Water stop', 'stop', 'blue', 'Fill your bottle here.'],
  songStop: ['Song stop', 'other', 'violet', 'Nobody moves on until a song is sung.'],
  view: ['View', 'other', 'blue', 'Stop and look. This is why the hare brought you up here.'],
  photoStop: ['Photo stop', 'other', 'pink', 'Gather for a picture of the pack.'],
  hill: ['Hill', 'onTrail', 'orange', 'Yes, it goes up there.'],
  shiggy: ['Shiggy', 'onTrail', 'orange', 'Mud, water or nettles ahead.'],
  gate: ['Gate', 'other', 'white', 'Shut it behind you.'],
  caution: ['Caution', 'hazard', 'yellow', 'Danger ahead. Slow down and warn those behind.'],
  roadCrossing: ['Road crossing', 'hazard', 'orange', 'Traffic. Stop and look before you cross.'],
  onInn: ['On Inn', 'finish', 'green', 'The finish is just ahead.'],
};

export function getLibraryDesign(name: LibraryName): SymbolDesign {
  const [label, meaning, color, explanation] = LIBRARY[name];
  return { glyph: { kind: 'library', name }, label, meaning, color, explanation };
}
