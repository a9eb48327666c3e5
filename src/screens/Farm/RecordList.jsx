import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.jsx';
import CardList from '../../components/CardList.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import { useIsTextLarge } from '../../components/largeText.js';
import Notice from '../../components/Notice.jsx';
import { CONTENT_ICONS } from '../../constants/contentIcons.js';
import { space } from '../../constants/layout.js';
import { showForm } from './formRoutes.js';

/**
 * A table's cards under `children`, with its add button or its "Add first" state. `records` may be
 * empty while `isEmpty` is false, when a filter hides them all.
 */
export default function RecordList({
  table,
  parentId,
  records,
  isEmpty = records.length === 0,
  renderRecord,
  onAdd,
  children,
  ...props
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();

  function add() {
    const id = showForm(navigation, { table, parentId });
    onAdd?.(id);
  }

  const addFirst = { icon: 'add', label: t(`farm.${table}.addFirst`), onPress: add };
  // Large text, or the parent's card and its lessons, would push the button out of sight.
  const isPinned = isEmpty && (isTextLarge || parentId !== undefined);

  const nothing = isEmpty ? (
    <EmptyState
      icon={CONTENT_ICONS[table]}
      title={t(`farm.${table}.emptyTitle`)}
      message={t(`farm.${table}.emptyMessage`)}
      action={!isPinned && addFirst}
    />
  ) : (
    <Notice icon="search" message={t('farm.noMatch')} />
  );

  return (
    <CardList
      data={records}
      renderItem={({ item }) => renderRecord(item)}
      ListHeaderComponent={children ? <View style={styles.header}>{children}</View> : null}
      ListEmptyComponent={nothing}
      add={isEmpty ? undefined : { label: t(`farm.${table}.add`), onPress: add }}
      bar={isPinned && <Button {...addFirst} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
