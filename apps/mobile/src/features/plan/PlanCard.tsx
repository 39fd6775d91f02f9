import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, radii, sizes, spacing, Text, Touchable } from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { usePlanScreen } from './plan-context.ts';

interface PlanCardProps {
  testID: string;
  resourceId: string;
  caption: string;
  amount: ReactNode;
  /** The card keeps the height that it had, so that the cards below it do not move. */
  isFinished?: boolean;
  children?: ReactNode;
}

/** A resource's name, which opens its choices, with an amount beside it and details below. */
export function PlanCard({
  testID,
  resourceId,
  caption,
  amount,
  isFinished = false,
  children,
}: PlanCardProps) {
  const { book, labels, openSheet } = usePlanScreen();
  const name = labels.getResourceName(resourceId);
  const [height, setHeight] = useState(0);
  return (
    <Card
      role="group"
      aria-label={name}
      testID={testID}
      style={[styles.card, isFinished && { minHeight: height }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={styles.summary}>
        <Touchable
          onPress={() => openSheet({ kind: 'choice', resourceId })}
          style={styles.resource}
        >
          <ResourceSlot book={book} resourceId={resourceId} size={38} />
          <View style={styles.texts}>
            <Text variant="headline">{name}</Text>
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          </View>
        </Touchable>
        {amount}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    marginBottom: spacing.sm,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  resource: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    borderRadius: radii.sm,
  },
  texts: { flex: 1 },
});
