import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import {
  BIOME_IDS,
  createStyles,
  Icon,
  ItemSlot,
  radii,
  resolveBiomeId,
  Row,
  spacing,
  Text,
  ThemeScope,
  Touchable,
} from '../../ui/index.ts';
import { Skyline } from '../worlds/skyline/Skyline.tsx';
import { getWorldIconItemId, WORLD_ICONS, type WorldDraft } from './world-draft.ts';

interface AppearanceToggleProps {
  draft: WorldDraft;
  isOpen: boolean;
  onPress: () => void;
}

/** Shows the draft's theme and icon, and expands their pickers. */
export function AppearanceToggle({ draft, isOpen, onPress }: AppearanceToggleProps) {
  const { t } = useTranslation('worlds');
  return (
    <Row
      aria-expanded={isOpen}
      leading={<ItemSlot itemId={draft.icon} />}
      title={t('editor.appearance')}
      subtitle={t(`themes.${resolveBiomeId(draft.theme)}`)}
      trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} color="muted" />}
      onPress={onPress}
    />
  );
}

interface PickerProps {
  value: string;
  onChange: (value: string) => void;
}

export function IconPicker({ value, onChange }: PickerProps) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  return (
    <View role="radiogroup" aria-label={t('editor.icon')} style={styles.grid}>
      {WORLD_ICONS.map((icon) => {
        const itemId = getWorldIconItemId(icon);
        return (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`icons.${icon}`)}
            aria-checked={itemId === value}
            onPress={() => onChange(itemId)}
            style={styles.iconCell}
          >
            <View style={[styles.ring, itemId === value && styles.selectedRing]}>
              <ItemSlot itemId={itemId} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ThemePicker({ worldId, value, onChange }: PickerProps & { worldId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  return (
    <View role="radiogroup" aria-label={t('editor.theme')} style={styles.grid}>
      {BIOME_IDS.map((biomeId) => (
        <Touchable
          key={biomeId}
          role="radio"
          aria-checked={biomeId === value}
          onPress={() => onChange(biomeId)}
          style={styles.themeCell}
        >
          <View style={[styles.ring, biomeId === value && styles.selectedRing]}>
            <View style={styles.swatch}>
              <ThemeScope themeId={biomeId}>
                <Skyline worldId={worldId} cellSize={2} />
              </ThemeScope>
            </View>
          </View>
          <Text
            maxFontSizeMultiplier={1.4}
            variant="caption"
            align="center"
            color={biomeId === value ? 'accent' : 'muted'}
          >
            {t(`themes.${biomeId}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xxs,
    marginHorizontal: -spacing.xs,
  },
  iconCell: { width: '16.66%', alignItems: 'center', borderRadius: radii.md },
  themeCell: { width: '25%', borderRadius: radii.md },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.md },
  selectedRing: { borderColor: colors.accent },
  swatch: { overflow: 'hidden', borderRadius: radii.sm },
}));
