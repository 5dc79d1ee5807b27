import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row
      gap="sm"
      style={[styles.field, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={t('browse.search')}
        placeholder={t('browse.search')}
        placeholderTextColor={colors.textMuted}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          label={t('browse.clearSearch')}
          icon="close-circle"
          iconSize={18}
          color="textMuted"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.md, borderWidth: 1, borderRadius: RADIUS.control },
  // A line height would misalign the text of a single-line field on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
