import type { PixelPoint } from '@packhorn/domain/geo/mercator';
import { buildStrokesPath, createStroke, SYMBOL_BOX_SIZE } from '@packhorn/domain/symbols/strokes';
import { MAX_STROKES, type Stroke } from '@packhorn/domain/symbols/symbol';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { palette, radii, space } from '@/theme';
import { ChalkPath } from './ChalkPath';

const PAD_SIZE = 224;
const PAD_STROKE_WIDTH = 7;

const toBoxPoint = ({ x, y }: PixelPoint) => ({
  x: (x * SYMBOL_BOX_SIZE) / PAD_SIZE,
  y: (y * SYMBOL_BOX_SIZE) / PAD_SIZE,
});

interface Props {
  strokes: Stroke[];
  color: string;
  onChange: (strokes: Stroke[]) => void;
}

export function DrawingPad({ strokes, color, onChange }: Props) {
  // Touch events can outrun renders, so the unfinished stroke is kept where a handler reads its latest value.
  const [touchStore] = useState(() => createStore(() => ({ points: [] as PixelPoint[] })));
  const unfinishedStroke = useStore(touchStore);
  const isFull = strokes.length >= MAX_STROKES;

  function addTouchPoint(touch: PixelPoint): void {
    touchStore.setState(({ points }) => ({ points: [...points, toBoxPoint(touch)] }));
  }

  function finishStroke(): void {
    const { points } = touchStore.getState();
    if (points.length > 0) onChange([...strokes, createStroke(points)]);
    touchStore.setState({ points: [] });
  }

  // Activating on the first movement takes the touch from the scroll view around the pad.
  const gesture = Gesture.Pan()
    .withTestId('draw')
    .runOnJS(true)
    .enabled(!isFull)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addTouchPoint)
    .onUpdate(addTouchPoint)
    .onFinalize(finishStroke);

  return (
    <>
      <View style={styles.row}>
        <GestureDetector gesture={gesture}>
          <View
            testID="drawing-pad"
            role="img"
            aria-label="Drawing pad"
            collapsable={false}
            style={styles.pad}
          >
            <ChalkPath
              pathData={buildStrokesPath([...strokes, unfinishedStroke])}
              color={color}
              size={PAD_SIZE}
              strokeWidth={PAD_STROKE_WIDTH}
            />
            {strokes.length === 0 && unfinishedStroke.points.length === 0 && (
              <Text variant="caption" isCentered style={styles.prompt}>
                Draw with a finger
              </Text>
            )}
          </View>
        </GestureDetector>
        <View style={styles.tools}>
          <IconButton
            variant="map"
            icon="arrow-undo"
            label="Undo stroke"
            disabled={strokes.length === 0}
            onPress={() => onChange(strokes.slice(0, -1))}
          />
          <IconButton
            variant="map"
            icon="trash"
            label="Clear drawing"
            disabled={strokes.length === 0}
            onPress={() => onChange([])}
          />
        </View>
      </View>
      <ErrorText
        message={isFull ? `A symbol can have ${MAX_STROKES} strokes. Undo one to draw another.` : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  pad: {
    width: PAD_SIZE,
    height: PAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.hero,
    backgroundColor: palette.inset,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  prompt: { position: 'absolute' },
  tools: { justifyContent: 'flex-end', gap: space.sm },
});
