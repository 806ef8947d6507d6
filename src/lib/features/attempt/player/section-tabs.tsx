import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/src/lib/components/icon';
import { Divider } from '@/src/lib/components/layout';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { Text } from '@/src/lib/components/text';
import { Touchable } from '@/src/lib/components/touchable';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useTheme } from '@/src/lib/theme/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/src/lib/theme/tokens';
import type { SectionLayout } from './paper-layout';

/** How much of the preceding tabs stays visible when the current one scrolls into view. */
const SCROLL_MARGIN = 120;

interface SectionTabsProps {
  layouts: SectionLayout[];
  currentLayout: SectionLayout;
  openGroupIndex: number;
  onSelectQuestion: (questionIndex: number) => void;
}

export const SectionTabs = memo(function SectionTabs({
  layouts,
  currentLayout,
  openGroupIndex,
  onSelectQuestion,
}: SectionTabsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const showSnackbar = useSnackbar();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const currentOffset = offsetsById[currentLayout.section.id] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({
      x: Math.max(0, currentOffset - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [currentOffset, isMotionReduced]);

  const selectSection = ({ section, firstIndex }: SectionLayout): void => {
    if (section.timingGroupIndex !== openGroupIndex) {
      showSnackbar({
        message: t(
          section.timingGroupIndex < openGroupIndex
            ? 'attempt.sectionClosed'
            : 'attempt.sectionNotOpen',
        ),
      });
    } else if (section !== currentLayout.section) {
      onSelectQuestion(firstIndex);
    }
  };

  return (
    <View>
      <ScrollView
        ref={scrollView}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {layouts.map((layout) => {
          const { id, shortTitle, timingGroupIndex } = layout.section;
          const isCurrent = layout === currentLayout;
          const isLocked = timingGroupIndex !== openGroupIndex;
          return (
            <Touchable
              key={id}
              role="tab"
              aria-selected={isCurrent}
              aria-label={
                isLocked
                  ? t('attempt.lockedSection', { section: shortTitle[language] })
                  : shortTitle[language]
              }
              onLayout={({
                nativeEvent: {
                  layout: { x },
                },
              }) => setOffsetsById((offsets) => ({ ...offsets, [id]: x }))}
              onPress={() => selectSection(layout)}
              style={styles.tab}
            >
              {isLocked && <Icon name="lock-outline" size={14} color="textMuted" />}
              <Text bold={isCurrent} color={isCurrent ? 'primary' : 'textMuted'}>
                {shortTitle[language]}
              </Text>
              {isCurrent && (
                <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
      <Divider />
    </View>
  );
});

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.sm },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  indicator: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: 0, height: 2 },
});
