import { zodResolver } from '@hookform/resolvers/zod';
import { formatAddressCount } from '@packhorn/domain/write-ups/mailing-list';
import {
  type KennelSettings,
  kennelSettingsFormSchema,
  saveKennelSettingsEndpoint,
} from '@packhorn/domain/write-ups/kennel-settings';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DocumentScreen } from '@/components/ui/DocumentScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { goBack } from '@/components/ui/TopBar';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { callApi } from '@/platform/firebase/call-api';
import { useAction } from '@/platform/use-action';
import { EditorScreen } from '../officers/EditorScreen';
import { useKennelSettings } from './use-write-up';

function HouseStyleForm({ kennelId, settings }: { kennelId: string; settings: KennelSettings }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(kennelSettingsFormSchema),
    defaultValues: { houseStyle: settings.houseStyle, mailingList: settings.mailingList.join('\n') },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async (values) => {
      await callApi(saveKennelSettingsEndpoint, { ...values, kennelId });
      disableDiscardGuard();
      goBack();
      showToast(`Saved, with ${formatAddressCount(values.mailingList.length)}`);
    }),
  );
  return (
    <EditorScreen title="House style and mailing list" save={save}>
      <FormTextField
        control={control}
        name="houseStyle"
        label="House style"
        hint="How drafts should sound: voice, length, language, running jokes."
        multiline
      />
      <FormTextField
        control={control}
        name="mailingList"
        label="Mailing list"
        hint="One address a line, or paste them from an email or a spreadsheet. Add only people who asked for write-ups."
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.mailingList}
      />
      {settings.unsubscribedAddresses.length > 0 && (
        <Card title="Unsubscribed" icon="mail-unread">
          <Text>{settings.unsubscribedAddresses.join('\n')}</Text>
          <Text variant="caption">
            They get no mail, even if listed above, until they subscribe again from the link in a write-up.
          </Text>
        </Card>
      )}
    </EditorScreen>
  );
}

export function HouseStyleScreen({ kennelId }: { kennelId: string }) {
  return (
    <DocumentScreen remote={useKennelSettings(kennelId)} title="House style">
      {(settings) => <HouseStyleForm kennelId={kennelId} settings={settings} />}
    </DocumentScreen>
  );
}

const styles = StyleSheet.create({
  mailingList: { height: 200 },
});
