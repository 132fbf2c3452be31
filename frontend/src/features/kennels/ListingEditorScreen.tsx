import { zodResolver } from '@hookform/resolvers/zod';
import { findLikelyDuplicates } from '@packhorn/domain/kennels/duplicates';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import {
  createKennelEndpoint,
  type Listing,
  type ListingLocation,
  updateKennelEndpoint,
} from '@packhorn/domain/kennels/listing';
import {
  EMPTY_LISTING_FORM,
  listingFormSchema,
  toListingFormValues,
} from '@packhorn/domain/kennels/listing-form';
import { getCountryCurrency } from '@packhorn/domain/places/countries';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { goBack } from '@/components/ui/TopBar';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { callApi } from '@/platform/firebase/call-api';
import { useAction } from '@/platform/use-action';
import { useDirectory } from '../explore/use-directory';
import { confirmSeparateKennel, DuplicateWarning } from './DuplicateWarning';
import { ListingDetailFields } from './ListingDetailFields';
import { LocationField } from './LocationField';

/** Edits `kennel`, or lists a new one when it is null. */
export function ListingEditorScreen({ kennel }: { kennel: Kennel | null }) {
  const [kennelId] = useState(() => kennel?.id ?? randomUUID());
  const { control, handleSubmit, setValue, getValues, getFieldState, formState } = useForm({
    resolver: zodResolver(listingFormSchema),
    defaultValues: kennel ? toListingFormValues(kennel) : EMPTY_LISTING_FORM,
  });
  const { errors, isDirty, isSubmitted } = formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const [name, shortName, location] = useWatch({ control, name: ['name', 'shortName', 'location'] });
  const entries = useDirectory().data;
  const duplicates = useMemo(() => {
    if (kennel || !location || !entries) return [];
    return findLikelyDuplicates({ ...location, name, shortName }, entries).filter(
      ({ id }) => id !== kennelId,
    );
  }, [kennel, kennelId, entries, name, shortName, location]);

  const save = useAction(async (listing: Listing) => {
    if (duplicates[0] && !(await confirmSeparateKennel(duplicates[0]))) return;
    if (kennel) await callApi(updateKennelEndpoint, { kennelId, listing });
    else await callApi(createKennelEndpoint, { kennelId, listing });
    allowLeaving();
    showToast(kennel ? 'Listing saved' : "It's on the map, and you're its admin.");
    if (kennel) goBack();
    else router.replace(`/kennel/${kennelId}`);
  });

  function changeLocation(nextLocation: ListingLocation): void {
    setValue('location', nextLocation, { shouldDirty: true, shouldValidate: isSubmitted });
    const hasChosenCurrency =
      kennel !== null || getFieldState('currency').isTouched || getValues('fee') !== '';
    if (!hasChosenCurrency) setValue('currency', getCountryCurrency(nextLocation.country));
  }

  const footer = (
    <>
      <ErrorText
        message={
          save.errorMessage ?? (Object.keys(errors).length > 0 ? 'Check the marked fields above.' : null)
        }
      />
      <Button
        label={kennel ? 'Save' : 'List kennel'}
        isPending={save.isPending}
        onPress={handleSubmit((listing) => save.run(listing))}
      />
    </>
  );
  return (
    <Screen title={kennel ? 'Edit listing' : 'List your kennel'} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label="Kennel name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DuplicateWarning duplicates={duplicates} />
      <LocationField location={location} errorMessage={errors.location?.message} onChange={changeLocation} />
      <ListingDetailFields control={control} />
    </Screen>
  );
}
