import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../ServicesContext';
import { SPACING } from '../theme';
import ActionBar from './ActionBar';
import Screen from './Screen';
import { useContentPadding } from './useContentPadding';

// Leaves room for the focused field's error message.
const FIELD_CLEARANCE = 56;

/** A Screen whose focused field and footer stay above the keyboard. */
function FormScreen({ title, footer, children }) {
  const { t } = useTranslation();
  const { KeyboardAwareScrollView, KeyboardStickyView } = useServices();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.fill}>
      <Screen title={title} offlineMessage={t('offline.form')}>
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentPadding]}>
          {children}
        </KeyboardAwareScrollView>
      </Screen>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: Math.max(insets.bottom - SPACING.md, 0) }}>
          <ActionBar
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height)
            }>
            {footer}
          </ActionBar>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.md },
});

export default FormScreen;
