import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORIES } from '../../../backend/shared/forumLimits.js';
import Button from '../../components/Button.jsx';
import ChoiceChips from '../../components/ChoiceChips.jsx';
import DiscardDialog from '../../components/DiscardDialog.jsx';
import Field from '../../components/Field.jsx';
import Notice from '../../components/Notice.jsx';
import Screen from '../../components/Screen.jsx';
import TextField from '../../components/TextField.jsx';
import { useFieldScroll } from '../../hooks/useFieldScroll.js';
import { describeCategory } from './forumLabels.js';
import PhotoField from './PhotoField.jsx';
import { useTopicForm } from './useTopicForm.js';

export default function ForumComposeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useTopicForm(navigation, route.params.replacedId);
  const { pageRef, frameRef, showField } = useFieldScroll();

  async function send() {
    await form.submit();
    const invalid = ['category', 'title', 'body'].find(form.isInvalid);
    if (invalid) showField(invalid);
  }

  const footer = (
    <>
      {form.failure && <Notice tone="error" message={t('common.saveFailed')} />}
      <Button icon="send" label={t('forum.send')} isDisabled={!form.canSend} onPress={send} />
    </>
  );

  return (
    <Screen ref={pageRef} footer={footer}>
      <View ref={frameRef('category')}>
        <Field
          label={t('forum.category.label')}
          icon="pricetag-outline"
          error={form.errorOf('category')}
        >
          <ChoiceChips
            label={t('forum.category.label')}
            options={CATEGORIES.map((category) => describeCategory(t, category))}
            value={form.values.category}
            onChange={(category) => form.set('category', category)}
          />
        </Field>
      </View>
      <View ref={frameRef('title')}>
        <TextField
          label={t('forum.compose.titleLabel')}
          hint={t('forum.compose.titleHint')}
          {...form.textProps('title')}
        />
      </View>
      <View ref={frameRef('body')}>
        <TextField
          multiline
          icon="chatbubble-outline"
          label={t('forum.compose.bodyLabel')}
          hint={t('forum.compose.bodyHint')}
          {...form.textProps('body')}
        />
      </View>
      <PhotoField {...form.photo} />
      <DiscardDialog {...form.leaveDialog} />
    </Screen>
  );
}
