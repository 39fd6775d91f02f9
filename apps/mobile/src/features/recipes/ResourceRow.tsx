import { StyleSheet } from 'react-native';
import { joinDetails } from '../../i18n/index.ts';
import { Row, Text } from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import type { ComponentProps, ReactNode } from 'react';
import type { RecipeView } from './recipe-view.ts';

interface ResourceRowProps extends Omit<ComponentProps<typeof Row>, 'title' | 'subtitle'> {
  view: RecipeView;
  resourceId: string;
  amount?: number;
  /** The parts of the caption. */
  details?: Parameters<typeof joinDetails>;
  /** Says that pressing the row offers other members of a tag. */
  alternativesHint?: string | false;
  badge?: ReactNode;
}

export function ResourceRow({
  view: { book, labels },
  resourceId,
  amount,
  details = [],
  alternativesHint,
  badge,
  ...rowProps
}: ResourceRowProps) {
  const caption = joinDetails(labels.findResourceGameName(resourceId), ...details);
  return (
    <Row
      title={labels.getResourceName(resourceId)}
      leading={<ResourceSlot book={book} resourceId={resourceId} />}
      subtitle={
        <>
          {caption ? (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          ) : null}
          {alternativesHint ? (
            <Text variant="label" color="accent">
              {alternativesHint}
            </Text>
          ) : null}
          {badge}
        </>
      }
      trailing={
        amount !== undefined && (
          <Text variant="number" align="right" style={styles.amount}>
            {labels.formatAmount(resourceId, amount)}
          </Text>
        )
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ amount: { maxWidth: '40%' } });
