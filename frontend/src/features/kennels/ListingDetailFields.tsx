import type { Listing } from '@packhorn/domain/kennels/listing';
import type { ListingFormValues } from '@packhorn/domain/kennels/listing-form';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { ScheduleField } from './ScheduleField';

const WELCOME_SWITCHES = [
  { name: 'welcomesWalkers', title: 'Walkers welcome' },
  { name: 'welcomesDogs', title: 'Dogs welcome' },
] as const;

/** The optional part of the listing form. */
export function ListingDetailFields({ control }: { control: Control<ListingFormValues, unknown, Listing> }) {
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="sheetTitle">
          For visitors
        </Text>
        <Text variant="caption">All optional. Travellers search by the days you run.</Text>
      </View>
      <Controller
        control={control}
        name="schedule"
        render={({ field }) => <ScheduleField schedule={field.value} onChange={field.onChange} />}
      />
      <FormTextField control={control} name="description" label="Description" multiline />
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField control={control} name="fee" label="Usual fee" inputMode="decimal" />
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="currency"
            label="Currency"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={3}
          />
        </View>
      </View>
      {WELCOME_SWITCHES.map(({ name, title }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => <SwitchRow title={title} value={field.value} onChange={field.onChange} />}
        />
      ))}
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="shortName"
            label="Short name"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="foundedYear"
            label="Year founded"
            inputMode="numeric"
            maxLength={4}
          />
        </View>
      </View>
      <FormTextField
        control={control}
        name="website"
        label="Website"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="contact"
        label="Public contact"
        hint="An email address or phone number. Anyone can see it."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginTop: space.md },
  row: { flexDirection: 'row', gap: space.md },
  column: { flex: 1 },
});
