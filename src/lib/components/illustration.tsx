import type { ReactElement } from 'react';
import { View } from 'react-native';
import AnswerSheet from '@/assets/svgs/answer-sheet.svg';
import Bookmark from '@/assets/svgs/bookmark.svg';
import BubbleGrid from '@/assets/svgs/bubble-grid.svg';
import Chart from '@/assets/svgs/chart.svg';
import Failure from '@/assets/svgs/error.svg';
import Locked from '@/assets/svgs/locked.svg';
import Logo from '@/assets/svgs/logo.svg';
import Mail from '@/assets/svgs/mail.svg';
import Offline from '@/assets/svgs/offline.svg';
import Search from '@/assets/svgs/search.svg';
import Success from '@/assets/svgs/success.svg';
import Timer from '@/assets/svgs/timer.svg';
import Unlocked from '@/assets/svgs/unlocked.svg';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

const illustrations = {
  answerSheet: AnswerSheet,
  bookmark: Bookmark,
  bubbleGrid: BubbleGrid,
  chart: Chart,
  error: Failure,
  locked: Locked,
  logo: Logo,
  mail: Mail,
  offline: Offline,
  search: Search,
  success: Success,
  timer: Timer,
  unlocked: Unlocked,
};

export type IllustrationName = keyof typeof illustrations;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
  height?: number;
  color?: ColorName;
}

export function Illustration({
  name,
  width = 192,
  height = width * 0.8,
  color = 'primary',
}: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const Svg = illustrations[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={height} color={colors[color]} />
    </View>
  );
}
