import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeScope.tsx';

const SEGMENT_COUNT = 10;
const SEGMENT_LENGTH = 32;
const GAP_LENGTH = 2;
const TRACK_LENGTH = SEGMENT_COUNT * (SEGMENT_LENGTH + GAP_LENGTH) - GAP_LENGTH;
const DASH_PATTERN = [SEGMENT_LENGTH, GAP_LENGTH];
const BAR_HEIGHT = 8;
const SECONDARY_OPACITY = 0.38;
/** Keeps a barely started bar visibly started, and a nearly full one visibly unfinished. */
const MIN_VISIBLE_LENGTH = 3;

function getFillLength(fraction: number) {
  if (!(fraction > 0)) return 0;
  if (fraction >= 1) return TRACK_LENGTH;
  // Rounded, so that an entry too small to see does not draw the bar again.
  return MIN_VISIBLE_LENGTH + Math.round(fraction * (TRACK_LENGTH - 2 * MIN_VISIBLE_LENGTH));
}

function renderSegments(length: number, color: string, opacity = 1) {
  return (
    <Path
      d={`M0 ${BAR_HEIGHT / 2}H${length}`}
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={BAR_HEIGHT}
      strokeDasharray={DASH_PATTERN}
    />
  );
}

function SegmentedBar({
  fillLength,
  secondaryLength,
}: {
  fillLength: number;
  secondaryLength: number;
}) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={BAR_HEIGHT}
      viewBox={`0 0 ${TRACK_LENGTH} ${BAR_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {renderSegments(TRACK_LENGTH, colors.line)}
      {secondaryLength > fillLength &&
        renderSegments(secondaryLength, colors.accent, SECONDARY_OPACITY)}
      {renderSegments(fillLength, colors.accent)}
    </Svg>
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** From 0 to 1, measured from the start of the bar. Drawn in a lighter tone behind `fraction`. */
  secondaryFraction?: number;
}

/** Hidden from screen readers: state the figures in text beside it. */
export function ProgressBar({ fraction, secondaryFraction = 0 }: ProgressBarProps) {
  return (
    <SegmentedBar
      fillLength={getFillLength(fraction)}
      secondaryLength={getFillLength(secondaryFraction)}
    />
  );
}
