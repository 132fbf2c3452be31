import type { Song } from './song';

/** Written for Packhorn. They ship in the app, so every songbook has them without a connection. */
export const BUILT_IN_SONGS: readonly Song[] = [
  {
    id: 'built-in-back-of-the-pack',
    kennelId: null,
    title: 'Back of the Pack',
    lyrics: `The quick ones run the false trails,
The keen ones climb the hill.
We stroll along behind them
And find them checking still.

So here's to the back,
The back of the pack:
Last to set out,
And first to get back!`,
  },
  {
    id: 'built-in-blame-the-hare',
    kennelId: null,
    title: 'Blame the Hare',
    lyrics: `Who said flat and who said dry?
Blame the hare! Blame the hare!
Who grew nettles shoulder high?
Blame the hare! Blame the hare!

Who got up at break of day,
Bag of flour, to mark our way?
Raise your cups and shout hooray:
Thank the hare! Thank the hare!`,
  },
  {
    id: 'built-in-new-shoes',
    kennelId: null,
    title: 'New Shoes',
    lyrics: `Oh, look at those shoes,
So spotless and bright!
You could run by their glow
In the dead of the night.

We know of a ditch,
We know of a drain,
And they'll never, no never,
Be that clean again!`,
  },
  {
    id: 'built-in-on-inn',
    kennelId: null,
    title: 'On Inn at Last',
    lyrics: `The flour's run out,
The light's wearing thin,
There's chalk on the kerb,
And it's saying On Inn.

So count up the heads
Till the last one is in.
No hasher left out there:
On Inn! On Inn!`,
  },
  {
    id: 'built-in-visitor',
    kennelId: null,
    title: 'Welcome, Visitor',
    lyrics: `You came by train, you came by air,
You never mind the cost.
You crossed the world to join us here
And promptly you got lost.

Our mud is yours, our hills are yours,
Our circle's open wide.
Wherever there's a trail of flour,
You've hashers at your side!`,
  },
];

export function isBuiltInSong(songId: string): boolean {
  return BUILT_IN_SONGS.some(({ id }) => id === songId);
}
