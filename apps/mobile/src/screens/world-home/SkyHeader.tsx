import { useIsFocused } from '@react-navigation/native';
import type { World } from '@village-planner/domain';
import { StatusBar } from 'expo-status-bar';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { View } from 'react-native';
import { useIsSharingAvailable } from '../../features/account/sharing-context.ts';
import { useAppNavigation } from '../../features/navigation/index.ts';
import { getSky } from '../../features/worlds/skyline/create-skyline.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Header, IconButton, ThemeScope, useTheme } from '../../ui/index.ts';

export function SkyHeader({ world }: { world: World }) {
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
          variant="world"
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
