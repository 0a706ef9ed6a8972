import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { memoizeRow } from '@/components/memoize-row/memoize-row';
import type { Deal } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createDealBoardStyles } from './deal-board.styles';
import type { DealDrag } from '../../hooks/use-deal-drag.hook';
import { DealCard, HOLD_DURATION_MS } from '../deal-card/deal-card';

interface DraggableDealCardProps {
  deal: Deal;
  isLifted: boolean;
  dragControls: DealDrag['controls'];
  onOpenMenu: (deal: Deal) => void;
}

export const DraggableDealCard = memoizeRow(function DraggableDealCard({
  deal,
  isLifted,
  dragControls,
  onOpenMenu,
}: DraggableDealCardProps) {
  const styles = useThemedStyles(createDealBoardStyles);
  const { pointerX, translation, endDrag } = dragControls;
  const [cardView, setCardView] = useState<View | null>(null);
  const startPoint = useSharedValue({ x: 0, y: 0 });

  function startDrag() {
    if (cardView) dragControls.startDrag(deal, cardView);
  }

  // The gesture fails if the finger moves before the hold ends, which leaves that movement to the scroll views.
  // It reads window coordinates, because edge scrolling moves the card's own.
  const gesture = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    .maxPointers(1)
    .onStart(({ absoluteX, absoluteY }) => {
      startPoint.set({ x: absoluteX, y: absoluteY });
      translation.set({ x: 0, y: 0 });
      pointerX.set(absoluteX);
      scheduleOnRN(startDrag);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      translation.set({ x: absoluteX - startPoint.get().x, y: absoluteY - startPoint.get().y });
      pointerX.set(absoluteX);
    })
    .onEnd(({ absoluteX }, isReleased) => {
      pointerX.set(null);
      scheduleOnRN(endDrag, isReleased ? absoluteX : null);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View ref={setCardView} collapsable={false} style={styles.cardSlot}>
        <View style={isLifted && styles.hidden}>
          <DealCard deal={deal} onOpenMenu={() => onOpenMenu(deal)} />
        </View>
      </View>
    </GestureDetector>
  );
});
