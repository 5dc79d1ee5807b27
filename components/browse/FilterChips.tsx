import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { Chip, ToggleChip } from '@/components/ui/Chip';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { SPACING } from '@/constants/theme';
import { getTopicStyle } from '@/constants/topics';
import { DIALOGUE_LENGTHS, type BrowseFilters } from '@/domain/browseFilters';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useSheet } from '@/hooks/useSheet';
import { selectTopics } from '@/store/catalogue/selectors';

interface FilterChipsProps {
  filters: BrowseFilters;
  onChange: (changes: Partial<BrowseFilters>) => void;
}

function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipRow}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

function TopicChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTopic } = useFormatters();
  const topics = useAppSelector(selectTopics);
  return (
    <ChipRow>
      <ToggleChip
        role="radio"
        label={t('browse.allTopics')}
        isChecked={filters.topic === null}
        onPress={() => onChange({ topic: null })}
      />
      {topics.map((topic) => (
        <ToggleChip
          key={topic}
          role="radio"
          label={formatTopic(topic)}
          leading={<Image source={getTopicStyle(topic).image} style={styles.topicImage} />}
          isChecked={filters.topic === topic}
          onPress={() => onChange({ topic: filters.topic === topic ? null : topic })}
        />
      ))}
    </ChipRow>
  );
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const lengthSheet = useSheet();
  const { length, hideCompleted, downloadedOnly } = filters;
  const lengthChoices = DIALOGUE_LENGTHS.map((value) => ({
    value,
    label: t(`browse.lengths.${value}`),
    detail: t(`browse.lengthRanges.${value}`),
  }));
  return (
    <View>
      <TopicChips filters={filters} onChange={onChange} />
      <ChipRow>
        <Chip
          label={t(length ? `browse.lengths.${length}` : 'browse.length')}
          variant={length ? 'selected' : 'outline'}
          trailingIcon="chevron-down"
          onPress={lengthSheet.open}
        />
        <ToggleChip
          role="switch"
          label={t('browse.hideCompleted')}
          isChecked={hideCompleted}
          onPress={() => onChange({ hideCompleted: !hideCompleted })}
        />
        <ToggleChip
          role="switch"
          label={t('browse.downloadedOnly')}
          isChecked={downloadedOnly}
          onPress={() => onChange({ downloadedOnly: !downloadedOnly })}
        />
      </ChipRow>
      <ChoiceSheet
        {...lengthSheet.props}
        title={t('browse.length')}
        choices={[{ value: null, label: t('browse.anyLength') }, ...lengthChoices]}
        value={length}
        onChange={(newLength) => onChange({ length: newLength })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The rows scroll to the screen's edges, past the list's gutter.
  chipRow: { marginHorizontal: -SPACING.lg },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
  topicImage: { width: 18, height: 18 },
});
