import { REVEAL_MODES, type RevealMode } from '@packhorn/domain/trail/reveal';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/Touchable';
import { isOnline } from '@/platform/network/connection';
import { useUserId } from '@/platform/session';
import { enqueueTrailChange } from '../marks/enqueue-change';
import { REVEAL_TEXTS } from './reveal-texts';

interface Props {
  runId: string;
  currentMode: RevealMode;
  onClose: () => void;
}

export function RevealSheet({ runId, currentMode, onClose }: Props) {
  const userId = useUserId();
  const [revealMode, setRevealMode] = useState(currentMode);
  const isRevealing = revealMode === 'now' && currentMode !== 'now';

  function saveMode(): void {
    enqueueTrailChange(userId, { kind: 'setRevealMode', runId, revealMode });
    onClose();
    if (!isOnline())
      showToast("This takes effect when you're back online, before anything else of the trail is sent.");
  }

  const footer = (
    <Button
      label={isRevealing ? 'Reveal it all' : 'Save'}
      disabled={revealMode === currentMode}
      onPress={saveMode}
    />
  );
  return (
    <Sheet title="When does the pack see the trail?" onClose={onClose} footer={footer}>
      {REVEAL_MODES.map((mode) => {
        const { icon, title, detail } = REVEAL_TEXTS[mode];
        const isSelected = mode === revealMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            onPress={() => setRevealMode(mode)}
          >
            <MenuRow
              icon={icon}
              title={title}
              subtitle={detail}
              trailing={
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  color={isSelected ? 'actionText' : 'textMuted'}
                />
              }
            />
          </Touchable>
        );
      })}
      <Text variant="caption">
        {
          "While the trail is hidden, so is every hare's position. Hazards always show, and a lost hasher gets the whole trail."
        }
      </Text>
    </Sheet>
  );
}
