export { Button, IconButton } from './controls/Button.tsx';
export { Chip, ChipRow } from './controls/Chip.tsx';
export { LabeledChips } from './controls/LabeledChips.tsx';
export { SegmentedControl } from './controls/SegmentedControl.tsx';
export { Checkbox, CheckboxRow, RadioRow, SwitchRow } from './controls/SelectionControls.tsx';
export { SearchField, TextField, type TextFieldHandle } from './controls/TextField.tsx';
export { Touchable } from './primitives/Touchable.tsx';
export { useSubmit } from './controls/use-submit.ts';
export { announceMessage } from './feedback/announce';
export { Badge, Notice } from './feedback/Badge.tsx';
export { playHaptic } from './feedback/haptics.ts';
export { ProgressBar } from './feedback/ProgressBar.tsx';
export { EmptyState, ErrorState, LoadingState } from './layout/StateViews.tsx';
export { Icon, type IconComponent } from './primitives/Icon.tsx';
export { IconOverridesContext, NO_ICON_OVERRIDES } from './pictures/icon-overrides.ts';
export { ItemIcon } from './pictures/ItemIcon.tsx';
export { ItemSlot, type ItemSlotProps } from './pictures/ItemSlot.tsx';
export { Card, PressableCard, SectionLabel } from './layout/Card.tsx';
export { Header } from './layout/Header.tsx';
export { MainAction } from './layout/MainAction.tsx';
export { useListRef } from './layout/use-list-ref.ts';
export { getRowPosition, Row, RowGroup, type RowPosition } from './controls/Row.tsx';
export { Screen, ScreenList, ScreenScrollView, Toolbar } from './layout/Screen.tsx';
export { getMemberColor, MemberAvatar } from './pictures/MemberAvatar.tsx';
export { ActionMenu } from './overlays/ActionMenu.tsx';
export { ConfirmDialog, Sheet, SheetList, SheetScrollView } from './overlays/Sheet.tsx';
export { preloadSheetLibraries } from './overlays/SheetFrame.tsx';
export { bindToastToTab, dismissTabToasts, hideToast, showToast } from './feedback/toast.ts';
export { addScreenContext, createScreenContext } from './overlays/screen-context.tsx';
export { SheetHost } from './overlays/SheetPortal.tsx';
export { TapShield } from './overlays/TapShield.tsx';
export { shieldPoint } from './primitives/tap-guard.ts';
export { ToastHost } from './overlays/ToastHost.tsx';
export { Heading, SYSTEM_FONT_FAMILY, Text } from './primitives/Text.tsx';
export { BIOME_IDS, resolveBiomeId, type BiomeId } from './theme/palettes.ts';
export { createStyles, SystemAppearanceScope, ThemeScope, useTheme } from './theme/ThemeScope.tsx';
export { radii, sizes, spacing } from './theme/tokens.ts';
export {
  InsetWindowScope,
  useHasTables,
  useIsWide,
  useWindowMetrics,
  WindowScope,
} from './theme/WindowScope.tsx';
export { useColumnCount } from './layout/use-column-count.ts';
export { GridRow, splitIntoRows } from './layout/GridRow.tsx';
export { useCancelKey } from './overlays/use-cancel-key.ts';
export { useShortcut } from './keyboard/use-shortcut.ts';
export type { TableColumn, TableSort } from './table/columns.ts';
export { Table, useTableWidth } from './table/Table.tsx';
export { TableRow, TableSection } from './table/TableRow.tsx';
export { useRowNavigation, type RowNavigation } from './table/use-row-navigation.ts';
