import { zodResolver } from '@hookform/resolvers/zod';
import { saveSymbolEndpoint, setSymbolStatusEndpoint } from '@packhorn/domain/symbols/endpoints';
import { getLibraryDesign } from '@packhorn/domain/symbols/library';
import type { LibraryName } from '@packhorn/domain/symbols/library-paths';
import {
  type MarkSymbol,
  MEANINGS,
  type SymbolDesign,
  symbolDesignSchema,
} from '@packhorn/domain/symbols/symbol';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { goBack } from '@/components/ui/TopBar';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { callApi } from '@/platform/firebase/call-api';
import { useAction } from '@/platform/use-action';
import { ColorField } from './ColorField';
import { GlyphField } from './GlyphField';
import { MEANING_TEXTS } from './meaning-texts';
import { SymbolPreview } from './SymbolPreview';

const BLANK_DESIGN: SymbolDesign = {
  glyph: { kind: 'drawing', strokes: [] },
  color: 'white',
  label: '',
  explanation: '',
  meaning: 'other',
};
const SUGGESTED_FIELDS = ['label', 'explanation', 'color', 'meaning'] as const;

/** Creates a symbol when `symbol` is null. */
export function SymbolForm({ kennelId, symbol }: { kennelId: string; symbol: MarkSymbol | null }) {
  const [symbolId] = useState(randomUUID);
  const [suggestedDesign, setSuggestedDesign] = useState(BLANK_DESIGN);
  const { control, handleSubmit, getValues, setValue, formState } = useForm<SymbolDesign>({
    resolver: zodResolver(symbolDesignSchema),
    defaultValues: symbol ?? BLANK_DESIGN,
  });
  const glyph = useController({ control, name: 'glyph' }).field;
  const color = useController({ control, name: 'color' }).field;
  const meaning = useController({ control, name: 'meaning' }).field;
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function closeForm(message: string): void {
    allowLeaving();
    goBack();
    showToast(message);
  }

  /** Fills in the library's suggestions, except where the admin has made a choice of their own. */
  function pickFromLibrary(name: LibraryName): void {
    const design = getLibraryDesign(name);
    glyph.onChange(design.glyph);
    for (const field of SUGGESTED_FIELDS) {
      if (!symbol && getValues(field) === suggestedDesign[field])
        setValue(field, design[field], { shouldValidate: true });
    }
    setSuggestedDesign(design);
  }

  const save = useAction(async (design: SymbolDesign) => {
    await callApi(saveSymbolEndpoint, { kennelId, symbolId, replacedSymbolId: symbol?.id ?? null, design });
    closeForm(`${design.label} saved`);
  });
  const retire = useAction(async ({ id, label }: MarkSymbol) => {
    await callApi(setSymbolStatusEndpoint, { kennelId, symbolId: id, status: 'retired' });
    closeForm(`${label} retired. Past runs still show it.`);
  });

  const glyphError = formState.errors.glyph && symbolDesignSchema.shape.glyph.safeParse(glyph.value).error;
  const footer = (
    <>
      <ErrorText message={glyphError?.issues[0]?.message ?? save.errorMessage ?? retire.errorMessage} />
      <Button
        label="Save symbol"
        disabled={symbol !== null && !formState.isDirty}
        isPending={save.isPending}
        onPress={handleSubmit((design) => save.run(design))}
      />
    </>
  );
  return (
    <Screen title={symbol ? 'Edit symbol' : 'New symbol'} footer={footer}>
      <GlyphField
        glyph={glyph.value}
        color={color.value}
        onChange={glyph.onChange}
        onPickFromLibrary={pickFromLibrary}
      />
      <SymbolPreview symbol={{ glyph: glyph.value, color: color.value }} />
      <ColorField value={color.value} onChange={color.onChange} />
      <FormTextField control={control} name="label" label="Name" />
      <FormTextField
        control={control}
        name="explanation"
        label="Explanation"
        hint="One line for visitors, shown in the chalk talk."
      />
      <Field label="Meaning" hint={MEANING_TEXTS[meaning.value].effect}>
        <ChipRow>
          {MEANINGS.map((option) => (
            <Chip
              key={option}
              label={MEANING_TEXTS[option].label}
              isSelected={option === meaning.value}
              onPress={() => meaning.onChange(option)}
            />
          ))}
        </ChipRow>
      </Field>
      {symbol && (
        <Button
          variant="delete"
          label="Retire symbol"
          isPending={retire.isPending}
          onPress={() => retire.run(symbol)}
        />
      )}
    </Screen>
  );
}
