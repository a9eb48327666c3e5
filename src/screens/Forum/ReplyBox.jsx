import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { replySchema } from '../../../backend/shared/forumSchemas.js';
import DiscardDialog from '../../components/DiscardDialog.jsx';
import FailureDialog from '../../components/FailureDialog.jsx';
import IconButton from '../../components/IconButton.jsx';
import Row from '../../components/Row.jsx';
import { colors } from '../../constants/colors.js';
import { inputSurface, target } from '../../constants/layout.js';
import { typeScale } from '../../constants/typography.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useForumForm } from './useForumForm.js';

export default function ReplyBox({ onSend }) {
  const { t } = useTranslation();
  const form = useForumForm(replySchema, { body: '' }, async ({ body }, { resetForm }) => {
    await onSend(body);
    resetForm();
  });
  const { error, ...input } = form.textProps('body');
  const isBlank = input.value.trim() === '';
  const guard = useLeaveGuard(!isBlank);
  const problem = error || (form.failure && t('common.saveFailed'));
  const [isExplaining, setIsExplaining] = useState(false);
  const box = useRef(null);

  async function send() {
    if (isBlank) return box.current.focus();
    await form.submit();
    setIsExplaining(true);
  }

  return (
    <>
      <Row>
        <TextInput
          ref={box}
          multiline
          aria-label={t('forum.topic.reply')}
          placeholder={t('forum.topic.reply')}
          placeholderTextColor={colors.muted}
          style={styles.input}
          {...input}
        />
        <IconButton icon="send" label={t('forum.send')} ground={colors.lime} onPress={send} />
      </Row>
      {isExplaining && Boolean(problem) && (
        <FailureDialog
          title={t('forum.sync.failed')}
          cause={problem}
          onClose={() => setIsExplaining(false)}
        />
      )}
      <DiscardDialog {...guard.dialog} />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputSurface,
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    maxHeight: 3 * target.normal,
    color: colors.text,
  },
});
