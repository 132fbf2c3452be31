import { expect, test } from 'vitest';
import { searchSongs } from './song';

const SONGS = [
  { id: 'hill', kennelId: null, title: 'Up the Hill', lyrics: "Here's to the mud,\nThe glorious mud!" },
  { id: 'mud', kennelId: null, title: 'Mud in Zürich', lyrics: 'On on' },
];
const searchSongIds = (searchText) => searchSongs(SONGS, searchText).map(({ id }) => id);

test('a title match ranks above a lyrics match', () => expect(searchSongIds('mud')).toEqual(['mud', 'hill']));

test('the search ignores case and accents', () => expect(searchSongIds('ZURICH')).toEqual(['mud']));

test('the search ignores punctuation and line breaks', () => {
  expect(searchSongIds('here’s to the mud the glorious')).toEqual(['hill']);
});

test('blank text matches every song', () => expect(searchSongIds(' ')).toEqual(['hill', 'mud']));
