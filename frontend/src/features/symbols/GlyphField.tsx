import { getLibraryDesign } from '@packhorn/domain/symbols/library';
import { LIBRARY_NAMES, type LibraryName } from '@packhorn/domain/symbols/library-paths';
import { type ChalkColor, type Glyph, SYMBOL_TEXT_MAX_LENGTH } from '@packhorn/domain/symbols/symbol';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { CHALK_COLOR_VALUES } from './chalk-colors';
import { DrawingPad } from './DrawingPad';
import { SymbolRow } from './SymbolRow';
import { SymbolTiles } from './SymbolTiles';

const KIND_OPTIONS = [
  { value: 'drawing', label: 'Draw' },
  { value: 'text', label: 'Letters' },
  { value: 'library', label: 'Library' },
] as const;
const EMPTY_GLYPHS = {
  drawing: { kind: 'drawing', strokes: [] },
  text: { kind: 'text', text: '' },
} satisfies Record<string, Glyph>;
const LIBRARY_SYMBOLS = LIBRARY_NAMES.map((name) => ({ ...getLibraryDesign(name), id: name }));

interface Props {
  glyph: Glyph;
  color: ChalkColor;
  onChange: (glyph: Glyph) => void;
  onPickFromLibrary: (name: LibraryName) => void;
}

export function GlyphField({ glyph, color, onChange, onPickFromLibrary }: Props) {
  // Looking at another kind must not lose a drawing.
  const [glyphsByKind, setGlyphsByKind] = useState<Partial<Record<Glyph['kind'], Glyph>>>({});
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);

  function changeKind(kind: Glyph['kind']): void {
    setGlyphsByKind({ ...glyphsByKind, [glyph.kind]: glyph });
    if (kind === 'library') setIsLibraryOpen(true);
    else if (kind !== glyph.kind) onChange(glyphsByKind[kind] ?? EMPTY_GLYPHS[kind]);
  }

  return (
    <>
      <Segments options={KIND_OPTIONS} value={glyph.kind} onChange={changeKind} />
      {glyph.kind === 'drawing' && (
        <DrawingPad
          strokes={glyph.strokes}
          color={CHALK_COLOR_VALUES[color]}
          onChange={(strokes) => onChange({ kind: 'drawing', strokes })}
        />
      )}
      {glyph.kind === 'text' && (
        <TextField
          label="Letters"
          hint={`Up to ${SYMBOL_TEXT_MAX_LENGTH}, such as BN or YBF.`}
          value={glyph.text}
          maxLength={SYMBOL_TEXT_MAX_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={(text) => onChange({ kind: 'text', text })}
        />
      )}
      {glyph.kind === 'library' && (
        <Card>
          <SymbolRow
            symbol={{ ...getLibraryDesign(glyph.name), color }}
            subtitle="Choose another"
            onPress={() => setIsLibraryOpen(true)}
          />
        </Card>
      )}
      {isLibraryOpen && (
        <Sheet title="Symbol library" onClose={() => setIsLibraryOpen(false)}>
          <SymbolTiles
            symbols={LIBRARY_SYMBOLS}
            selectedId={glyph.kind === 'library' ? glyph.name : undefined}
            onPress={({ id }) => {
              setIsLibraryOpen(false);
              onPickFromLibrary(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
