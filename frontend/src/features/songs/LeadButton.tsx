import { leadSongEndpoint } from '@packhorn/domain/songs/song-state';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { callApi } from '@/platform/firebase/call-api';
import { playSuccessHaptic } from '@/platform/haptics';
import { useAction } from '@/platform/use-action';

export function LeadButton({ runId, songId, isLed }: { runId: string; songId: string; isLed: boolean }) {
  const toggleLead = useAction(async () => {
    await callApi(leadSongEndpoint, { runId, songId: isLed ? null : songId });
    playSuccessHaptic();
  });
  return (
    <>
      <ErrorText message={toggleLead.errorMessage} />
      <Button
        variant={isLed ? 'secondary' : 'primary'}
        icon={isLed ? 'stop' : 'mic'}
        label={isLed ? 'End song' : 'Lead'}
        isPending={toggleLead.isPending}
        onPress={toggleLead.run}
      />
    </>
  );
}
