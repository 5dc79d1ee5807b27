import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenTitle } from '@/components/shared/ScreenTitle';
import { ListTabScreen, ScrollTabScreen } from '@/components/shared/TabScreen';
import { StarredGroupHeader } from '@/components/starred/StarredGroupHeader';
import { StarredHeader } from '@/components/starred/StarredHeader';
import { StarredPlaceholder } from '@/components/starred/StarredPlaceholder';
import { StarredRow } from '@/components/starred/StarredRow';
import { CardSegment } from '@/components/ui/Card';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectCurrentSentence } from '@/store/playback/selectors';
import { queueReleased } from '@/store/playback/slice';
import {
  selectIsPlayAllActive,
  selectStarredItems,
  selectUnresolvedStars,
  type StarredItem,
} from '@/store/starred/selectors';
import { loadStarredSentences } from '@/store/starred/thunks';

function renderItem({ item }: { item: StarredItem }): ReactElement {
  return (
    <>
      {item.isFirstInGroup && <StarredGroupHeader dialogue={item.dialogue} />}
      <CardSegment isFirst={false} isLast={item.isLastInGroup}>
        <StarredRow sentence={item.sentence} />
      </CardSegment>
    </>
  );
}

export function StarredScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectStarredItems);
  const playAllSentenceId = useAppSelector((state) =>
    selectIsPlayAllActive(state) ? selectCurrentSentence(state)?.id : undefined,
  );
  const unresolvedStars = useAppSelector(selectUnresolvedStars);

  useFocusEffect(
    useCallback(() => {
      if (unresolvedStars.length > 0) void dispatch(loadStarredSentences());
    }, [dispatch, unresolvedStars]),
  );
  useFocusEffect(useCallback(() => () => dispatch(queueReleased('starred')), [dispatch]));

  if (items.length === 0) {
    return (
      <ScrollTabScreen>
        <ScreenTitle title={t('tabs.Starred')} />
        <StarredPlaceholder hasUnresolvedStars={unresolvedStars.length > 0} />
      </ScrollTabScreen>
    );
  }
  return (
    <ListTabScreen
      data={items}
      keyExtractor={(item) => item.sentence.id}
      renderItem={renderItem}
      fixedHeader={<StarredHeader />}
      activeIndex={items.findIndex((item) => item.sentence.id === playAllSentenceId)}
    />
  );
}
