import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors.js';
import AppText from './AppText.jsx';

/** The title of a course, module or lesson, with its French beneath while it is a draft. */
export default memo(function ContentTitle({
  of: { title, frenchTitle, isTitleDraft },
  noteColor = colors.muted,
  style,
  ...props
}) {
  return (
    <View style={[styles.title, style]}>
      <AppText variant="label" {...props}>
        {title}
      </AppText>
      {isTitleDraft && (
        <AppText variant="caption" color={noteColor}>
          {frenchTitle}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
