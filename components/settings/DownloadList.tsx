import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogueRow } from '@/components/shared/DialogueRow';
import { ScreenTitle } from '@/components/shared/ScreenTitle';
import { CardSegment } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { formatByteCount } from '@/domain/formatting';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectDownloadedBytes, selectDownloadItems } from '@/store/downloads/selectors';
import { removeDownloads } from '@/store/downloads/thunks';

export function DownloadList({ onDeleteAll }: { onDeleteAll: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const items = useAppSelector(selectDownloadItems);
  const byteCount = useAppSelector(selectDownloadedBytes);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.dialogue.id}
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <ScreenTitle
          title={formatByteCount(byteCount)}
          subtitle={t('common.conversationCount', { count: items.length })}
        >
          <Chip
            label={t('downloads.deleteAllConfirm')}
            icon="trash-outline"
            variant="error"
            onPress={onDeleteAll}
          />
        </ScreenTitle>
      }
      renderItem={({ item: { dialogue, download }, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <DialogueRow
            dialogue={dialogue}
            details={`${dialogue.level} · ${formatByteCount(download.bytes)}`}
            action={
              <IconButton
                label={t('downloads.removeItem', { title: dialogue.title })}
                icon="trash-outline"
                iconSize={20}
                color="textMuted"
                onPress={() => dispatch(removeDownloads([dialogue.id]))}
              />
            }
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.lg },
});
