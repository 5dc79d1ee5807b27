import { useTranslation } from 'react-i18next';

import { getTopicStyle } from '@/constants/topics';
import { getLocalTime } from '@/domain/localTime';
import type { DialogueSummary } from '@/types/content';

import { useAppSelector } from './useAppStore';

const NO_BREAK_SPACE = '\u00A0';

interface Formatters {
  formatTopic: (topic: string) => string;
  /** "Ordering · 8 sentences" */
  formatDialogueDetails: (dialogue: DialogueSummary) => string;
  formatDate: (timestamp: string) => string;
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const timeZone = useAppSelector((state) => state.device.timeZone);

  function formatTopic(topic: string): string {
    const { nameKey } = getTopicStyle(topic);
    return nameKey ? t(`topics.${nameKey}`) : topic;
  }

  function formatDialogueDetails({ topic, sentenceCount }: DialogueSummary): string {
    const countText = t('common.sentenceCount', { count: sentenceCount });
    return `${formatTopic(topic)} · ${countText.replace(' ', NO_BREAK_SPACE)}`;
  }

  return {
    formatTopic,
    formatDialogueDetails,
    formatDate: (timestamp) =>
      getLocalTime(new Date(timestamp), timeZone)
        .locale(i18n.language)
        .format(t('dateFormats.short')),
  };
}
