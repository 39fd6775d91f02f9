import { listOtherRecipePacks } from '@village-planner/catalog/recipe-packs';
import type { RecipeBook } from '@village-planner/catalog/recipes';
import { View } from 'react-native';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { Row, RowGroup, SectionLabel } from '../../ui/index.ts';
import { describePackAndGame } from '../catalog/describe-pack.ts';

interface OtherRecipePacksProps {
  book: RecipeBook;
  itemId: string;
  onOpen: (gameVersion: string) => void;
}

/** Links to the packs and versions that have recipes for an item where `book` has none of theirs. */
export function OtherRecipePacks({ book, itemId, onOpen }: OtherRecipePacksProps) {
  const { t } = useTranslation('itemDetail');
  const language = useLanguage();
  const packs = listOtherRecipePacks(book, itemId);
  if (packs.length === 0) return null;
  return (
    <View>
      <SectionLabel>{t('versions.otherRecipes')}</SectionLabel>
      <RowGroup>
        {packs.map(({ packId, gameVersion }) => (
          <Row
            key={packId}
            hasChevron
            title={describePackAndGame(packId, gameVersion, language)}
            onPress={() => onOpen(gameVersion)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
