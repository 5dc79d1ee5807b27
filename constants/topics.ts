import currentEventsImage from '@lobehub/fluent-emoji-3d/assets/1f30f.webp';
import friendsAndFamilyImage from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import schoolImage from '@lobehub/fluent-emoji-3d/assets/1f393.webp';
import cultureImage from '@lobehub/fluent-emoji-3d/assets/1f3ad.webp';
import homeImage from '@lobehub/fluent-emoji-3d/assets/1f3e0.webp';
import greetingsImage from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import speechBubbleImage from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import moneyImage from '@lobehub/fluent-emoji-3d/assets/1f4b3.webp';
import workImage from '@lobehub/fluent-emoji-3d/assets/1f4bc.webp';
import speakingExamsImage from '@lobehub/fluent-emoji-3d/assets/1f4dd.webp';
import technologyImage from '@lobehub/fluent-emoji-3d/assets/1f4f1.webp';
import gettingAroundImage from '@lobehub/fluent-emoji-3d/assets/1f68c.webp';
import shoppingImage from '@lobehub/fluent-emoji-3d/assets/1f6cd-fe0f.webp';
import healthImage from '@lobehub/fluent-emoji-3d/assets/1fa7a.webp';
import orderingImage from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import hobbiesImage from '@lobehub/fluent-emoji-3d/assets/26bd.webp';
import travelImage from '@lobehub/fluent-emoji-3d/assets/2708-fe0f.webp';

import type { Translations } from '@/locales/en';

import { TOPIC_HUES } from './theme';

interface TopicStyle {
  /** Null for an unknown topic, which is shown under its catalogue name. */
  nameKey: keyof Translations['topics'] | null;
  image: number;
  hue: string;
}

const TOPIC_STYLES = new Map<string, TopicStyle>([
  ['Greetings', { nameKey: 'greetings', image: greetingsImage, hue: TOPIC_HUES.amber }],
  ['Ordering', { nameKey: 'ordering', image: orderingImage, hue: TOPIC_HUES.amber }],
  ['Shopping', { nameKey: 'shopping', image: shoppingImage, hue: TOPIC_HUES.pink }],
  ['Work', { nameKey: 'work', image: workImage, hue: TOPIC_HUES.brown }],
  ['Travel', { nameKey: 'travel', image: travelImage, hue: TOPIC_HUES.blue }],
  ['Getting Around', { nameKey: 'gettingAround', image: gettingAroundImage, hue: TOPIC_HUES.teal }],
  ['Health', { nameKey: 'health', image: healthImage, hue: TOPIC_HUES.teal }],
  ['Home', { nameKey: 'home', image: homeImage, hue: TOPIC_HUES.green }],
  ['School', { nameKey: 'school', image: schoolImage, hue: TOPIC_HUES.purple }],
  [
    'Friends & Family',
    { nameKey: 'friendsAndFamily', image: friendsAndFamilyImage, hue: TOPIC_HUES.pink },
  ],
  ['Hobbies', { nameKey: 'hobbies', image: hobbiesImage, hue: TOPIC_HUES.green }],
  ['Money', { nameKey: 'money', image: moneyImage, hue: TOPIC_HUES.amber }],
  ['Technology', { nameKey: 'technology', image: technologyImage, hue: TOPIC_HUES.slate }],
  ['Speaking Exams', { nameKey: 'speakingExams', image: speakingExamsImage, hue: TOPIC_HUES.blue }],
  ['Current Events', { nameKey: 'currentEvents', image: currentEventsImage, hue: TOPIC_HUES.blue }],
  ['Culture', { nameKey: 'culture', image: cultureImage, hue: TOPIC_HUES.purple }],
]);

const DEFAULT_STYLE: TopicStyle = {
  nameKey: null,
  image: speechBubbleImage,
  hue: TOPIC_HUES.slate,
};

export function getTopicStyle(topic: string): TopicStyle {
  return TOPIC_STYLES.get(topic) ?? DEFAULT_STYLE;
}
