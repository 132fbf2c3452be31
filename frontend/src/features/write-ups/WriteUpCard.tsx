import type { Run } from '@packhorn/domain/runs/run';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useWriteUp } from './use-write-up';

const MAX_UNCOLLAPSED_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 8;

export function WriteUpCard({ run }: { run: Run }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const text = useWriteUp(run.id).data?.final;
  if (!text) return null;
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <Card title="Write-up" icon="newspaper" testID="write-up">
      <Text selectable={!isCollapsed} numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsed && <Button variant="link" label="Read it all" onPress={() => setIsExpanded(true)} />}
    </Card>
  );
}
