import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { selectAttempt } from '@/store/dictation/selectors';
import { answerTyped } from '@/store/dictation/slice';
import { checkAnswer } from '@/store/dictation/thunks';
import { selectCanPlay, selectIsPlaying } from '@/store/playback/selectors';
import { startPlayback } from '@/store/playback/thunks';
import type { Sentence } from '@/types/catalogue';

const MAX_ANSWER_LENGTH = 400;

export function AnswerField({ sentence }: { sentence: Sentence }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const { status, typedText } = useAppSelector((state) => selectAttempt(state, sentence.index));
  const canPlay = useAppSelector(selectCanPlay);
  const isSentenceRequested = useAppSelector(
    (state) => selectIsPlaying(state) && state.playback.scope === 'sentence',
  );
  const isEditable = status === 'typing';
  if (!isEditable && typedText === '') return null;

  return (
    <Row style={[styles.field, { backgroundColor: colors.card }]}>
      <TextInput
        // Remounting on Try again applies autoFocus again.
        key={status}
        aria-label={t('dictation.field')}
        placeholder={t('dictation.field')}
        placeholderTextColor={colors.textMuted}
        value={typedText}
        readOnly={!isEditable}
        autoFocus={isEditable && isSentenceRequested}
        maxLength={MAX_ANSWER_LENGTH}
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        // Android keyboards hide their suggestions only for this input type.
        keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
        enterKeyHint="done"
        blurOnSubmit
        style={[styles.input, { color: colors.text }]}
        onChangeText={(text) =>
          dispatch(answerTyped({ sentenceIndex: sentence.index, typedText: text }))
        }
        onSubmitEditing={() => dispatch(checkAnswer(sentence))}
      />
      <IconButton
        label={t('dictation.listenAgain')}
        icon="volume-high"
        color="primary"
        disabled={!canPlay}
        onPress={() => dispatch(startPlayback(sentence.index, 'original'))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: SPACING.xs, borderRadius: RADIUS.control },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: 68,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    verticalAlign: 'top',
  },
});
