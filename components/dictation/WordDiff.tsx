import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FONT_FAMILIES } from '@/constants/theme';
import type { WordDiffEntry } from '@/domain/dictation';
import { useColors } from '@/hooks/useColors';

/** Strikes out wrong words and underlines missing ones, so that colour is not the only cue. */
export function WordDiff({ diff }: { diff: WordDiffEntry[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const stylesByKind = {
    correct: undefined,
    missing: [styles.missing, { color: colors.success, backgroundColor: colors.successTint }],
    wrong: [styles.wrong, { color: colors.error }],
  };
  const spokenDiff = diff
    .map(({ kind, text }) =>
      kind === 'correct' ? text : `(${t(`dictation.${kind}`, { word: text })})`,
    )
    .join(' ');

  return (
    <AppText variant="sentence" aria-label={spokenDiff}>
      {diff.map(({ kind, text }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          <Text style={stylesByKind[kind]}>{text}</Text>
        </Fragment>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  missing: { textDecorationLine: 'underline' },
  wrong: { fontFamily: FONT_FAMILIES.regular, textDecorationLine: 'line-through' },
});
