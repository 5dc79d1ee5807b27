import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

const SLIDE_ANIMATION = { duration: 240 };

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  /** Drawn in place of the title, which then only names the sheet for screen readers. */
  header?: ReactNode;
  children: ReactNode;
}

function Backdrop(backdropProps: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** A bottom sheet inside a `Modal`, which takes screen-reader focus and Android's back button. */
export function Sheet({ isOpen, onClose, title, header, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    sheetRef.current?.close();
    const unmountTimer = setTimeout(() => setIsMounted(false), SLIDE_ANIMATION.duration);
    return () => clearTimeout(unmountTimer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onShow={() => AccessibilityInfo.announceForAccessibility(title)}
    >
      <GestureHandlerRootView collapsable={false} tabIndex={-1} onAccessibilityEscape={onClose}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + SPACING.xl}
          animationConfigs={SLIDE_ANIMATION}
          backdropComponent={Backdrop}
          // The default background and handle have English-only accessibility labels.
          backgroundComponent={null}
          handleComponent={null}
          style={[styles.sheet, { backgroundColor: colors.card }]}
          onClose={onClose}
        >
          <BottomSheetScrollView
            stickyHeaderIndices={[0]}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <View style={{ backgroundColor: colors.card }}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
              <Row gap="sm" style={styles.header}>
                <Column isFlexible>
                  {header ?? (
                    <AppText variant="section" role="heading" isScaleLimited>
                      {title}
                    </AppText>
                  )}
                </Column>
                <IconButton
                  label={t('common.close')}
                  icon="close"
                  iconSize={18}
                  diameter={32}
                  fill="controlFill"
                  onPress={onClose}
                />
              </Row>
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { paddingHorizontal: 20 },
  header: { paddingVertical: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.full,
  },
});
