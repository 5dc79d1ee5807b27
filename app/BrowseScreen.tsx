import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { FilterChips } from '@/components/browse/FilterChips';
import { SearchField } from '@/components/browse/SearchField';
import { CataloguePlaceholder } from '@/components/shared/CataloguePlaceholder';
import { DialogueRow } from '@/components/shared/DialogueRow';
import { ScreenTitle } from '@/components/shared/ScreenTitle';
import { ListTabScreen, ScrollTabScreen } from '@/components/shared/TabScreen';
import { CardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { EMPTY_FILTERS, type BrowseFilters } from '@/domain/browseFilters';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectFilteredDialogues, selectHasCatalogue } from '@/store/catalogue/selectors';
import { LEVELS, type Level } from '@/types/catalogue';

export function BrowseScreen(): ReactNode {
  const { t } = useTranslation();
  const [chosenLevel, setChosenLevel] = useState<Level>();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const hasCatalogue = useAppSelector(selectHasCatalogue);
  const level = useAppSelector((state) => chosenLevel ?? state.settings.level);
  // Each saved position recomputes the list; shallowEqual keeps that from re-rendering it.
  const dialogues = useAppSelector(
    (state) => selectFilteredDialogues(state, level, filters),
    shallowEqual,
  );
  const updateFilters = (changes: Partial<BrowseFilters>): void =>
    setFilters({ ...filters, ...changes });

  if (!hasCatalogue) {
    return (
      <ScrollTabScreen>
        <ScreenTitle title={t('tabs.Browse')} />
        <CataloguePlaceholder />
      </ScrollTabScreen>
    );
  }
  return (
    <ListTabScreen
      data={dialogues}
      keyExtractor={(dialogue) => dialogue.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === dialogues.length - 1}>
          <DialogueRow dialogue={item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <ScreenTitle title={t('tabs.Browse')} />
          <SearchField query={filters.query} onChange={(query) => updateFilters({ query })} />
          <SegmentedControl options={LEVELS} value={level} onChange={setChosenLevel} />
          <FilterChips filters={filters} onChange={updateFilters} />
          <SectionLabel>{t('common.conversationCount', { count: dialogues.length })}</SectionLabel>
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="magnifier"
          title={t('browse.noMatchTitle')}
          message={t('browse.noMatchMessage')}
          actionLabel={t('browse.clear')}
          onAction={() => setFilters(EMPTY_FILTERS)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
