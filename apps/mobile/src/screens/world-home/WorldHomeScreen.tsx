import type { ListKind, World } from '@village-planner/domain';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useIsSharingAvailable } from '../../features/account/sharing-context.ts';
import { ListCardMenu } from '../../features/lists/ListCardMenu.tsx';
import { ListSections } from '../../features/lists/ListSections.tsx';
import { NewListSheet } from '../../features/lists/ListSheets.tsx';
import { useAppNavigation, type ScreenProps } from '../../features/navigation/index.ts';
import { QuickRequestSheet } from '../../features/request/QuickRequestSheet.tsx';
import { getSky } from '../../features/worlds/skyline/create-skyline.ts';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useTranslation } from '../../i18n/index.ts';
import {
  FloatingAction,
  Header,
  IconButton,
  Screen,
  ThemeScope,
  useColumnCount,
  useTheme,
} from '../../ui/index.ts';
import { WorldOverview } from './WorldOverview.tsx';

/** The scroll offset at which the world's name has passed under the header. */
const TITLE_SCROLL_OFFSET = 130;

function SkyHeader({ world, hasTitle }: { world: World; hasTitle: boolean }) {
  const { t } = useTranslation('worlds');
  const navigation = useAppNavigation();
  const isSharingAvailable = useIsSharingAvailable();
  const isFocused = useIsFocused();
  const { biomeId, appearance } = useTheme();
  const sky = getSky(biomeId, appearance);
  const params = { worldId: world.id };

  return (
    <ThemeScope themeId={biomeId} appearance={sky.appearance}>
      {isFocused && sky.appearance === 'dark' && <StatusBar style="light" />}
      <View style={{ backgroundColor: sky.color }}>
        <Header
          variant={hasTitle ? 'stack' : 'bare'}
          title={world.name}
          actions={
            <>
              {isSharingAvailable && (
                <IconButton
                  icon={UserPlus}
                  label={t('home.share')}
                  onPress={() => navigation.navigate('Share', params)}
                />
              )}
              <IconButton
                icon={Settings}
                label={t('settings.title')}
                onPress={() => navigation.navigate('WorldSettings', params)}
              />
            </>
          }
        />
      </View>
    </ThemeScope>
  );
}

function WorldHome({ world }: { world: World }) {
  const { t } = useTranslation('worlds');
  const columnCount = useColumnCount();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isRequesting, setIsRequesting] = useState(false);
  const [newListKind, setNewListKind] = useState<ListKind>();
  const [listDialog, setListDialog] = useState<string>();

  return (
    <Screen isFullWidth>
      <SkyHeader world={world} hasTitle={isScrolled} />
      <ListSections
        worldId={world.id}
        columnCount={columnCount}
        header={<WorldOverview world={world} onQuickRequest={() => setIsRequesting(true)} />}
        onCreateList={setNewListKind}
        onOpenMenu={setListDialog}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      />
      <FloatingAction
        icon={Plus}
        label={t('list.new')}
        onPress={() => setNewListKind('materials')}
      />
      {newListKind && (
        <NewListSheet
          worldId={world.id}
          initialKind={newListKind}
          onClose={() => setNewListKind(undefined)}
        />
      )}
      {isRequesting && <QuickRequestSheet world={world} onClose={() => setIsRequesting(false)} />}
      {listDialog && <ListCardMenu listId={listDialog} onClose={() => setListDialog(undefined)} />}
    </Screen>
  );
}

export function WorldHomeScreen({ route }: ScreenProps<'WorldHome'>) {
  return (
    <WorldGate worldId={route.params.worldId}>{(world) => <WorldHome world={world} />}</WorldGate>
  );
}
